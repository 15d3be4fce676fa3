import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText.jsx';
import Gradient from '../../components/Gradient.jsx';
import WallClock from '../../components/WallClock.jsx';
import { createThemedStyles, SPACE } from '../../theme/index.js';
import AnswerButtons from './AnswerButtons.jsx';
import PulsingMark from './PulsingMark.jsx';

export default function RingingView({ title, messages, ...buttonProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <Gradient name="ringing" isVertical />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <WallClock color="onGradient" />
        <AppText role="heading" variant="amount" color="onGradient" isCentered>
          {title}
        </AppText>
        <PulsingMark />
        {messages.map(message => (
          <AppText
            key={message}
            color="onGradient"
            isCentered
            numberOfLines={3}
          >
            {message}
          </AppText>
        ))}
      </ScrollView>
      <AnswerButtons {...buttonProps} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.onDawn },
  content: { flexGrow: 1, paddingTop: SPACE.xxl, paddingHorizontal: SPACE.lg },
}));
