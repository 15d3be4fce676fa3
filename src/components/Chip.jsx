import { View } from 'react-native';
import { createThemedStyles, RADIUS, SIZE } from '../theme/index.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** A round checkbox or radio button that holds one or two characters. */
export default function Chip({ text, isChecked, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isChecked}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.disc, isChecked && styles.checked]}>
        <AppText variant="monogram" color={isChecked ? 'onPrimary' : 'quiet'}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { alignItems: 'center', padding: 2 },
  disc: {
    width: '100%',
    maxWidth: SIZE.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.line,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
