import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import WallClock from '../../components/WallClock.jsx';
import { useClock } from '../../hooks/useClock.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useLocale } from '../../hooks/useLocale.js';
import {
  selectNextAlarmAt,
  selectSnoozedMornings,
} from '../../store/selectors.js';
import { createThemedStyles, SPACE } from '../../theme/index.js';

/** Keeps the app in the foreground, where it rings through the silent switch. */
export default function BedsideScreen({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t, formatDuration, formatInstant, joinDetails } = useLocale();
  const { now, zone } = useClock();
  const ringAt = useSelector(selectNextAlarmAt);
  const [snoozedMorning] = useSelector(selectSnoozedMornings);
  useKeepAwake();

  function describeNextRing() {
    if (snoozedMorning) {
      return t('alarms.snoozedUntil', {
        time: formatInstant(snoozedMorning.ringAt, zone),
      });
    }
    if (ringAt === null) {
      return t('alarms.allOff');
    }
    return joinDetails([
      formatInstant(ringAt, zone),
      t('editor.ringsIn', { duration: formatDuration(ringAt - now) }),
    ]);
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar hidden />
      <IconButton
        icon="close"
        label={t('bedside.exit')}
        color="onNight"
        onPress={() => navigation.goBack()}
        style={styles.exit}
      />
      <View style={styles.clock}>
        <WallClock color="onNight" />
        <AppText variant="strong" color="onNight" isCentered>
          {describeNextRing()}
        </AppText>
      </View>
      <AppText variant="detail" color="onNight" isCentered style={styles.hint}>
        {t('bedside.hint')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.night },
  exit: { margin: SPACE.sm },
  clock: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.lg },
  hint: { padding: SPACE.xxl },
}));
