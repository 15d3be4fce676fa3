import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Callout from '../../components/Callout.jsx';
import Mark from '../../components/Mark.jsx';
import Row from '../../components/Row.jsx';
import TimeText from '../../components/TimeText.jsx';
import { getLocalDate, getLocalTime } from '../../domain/localTime.js';
import { useClock } from '../../hooks/useClock.js';
import { useLocale } from '../../hooks/useLocale.js';
import {
  selectBlockingCheck,
  selectNextAlarmAt,
  selectSnoozedMornings,
} from '../../store/selectors.js';
import SnoozedBanner from './SnoozedBanner.jsx';

function Countdown({ ringAt }) {
  const { t, formatDuration, formatRelativeDay, joinDetails } = useLocale();
  const { now, zone, today } = useClock();
  return (
    <>
      <AppText variant="label" color="onGradient">
        {t('alarms.next')}
      </AppText>
      <TimeText
        time={getLocalTime(ringAt, zone)}
        variant="display"
        color="onGradient"
      />
      <AppText variant="label" color="onGradient">
        {joinDetails([
          formatRelativeDay(getLocalDate(ringAt, zone), today),
          t('time.fromNow', { duration: formatDuration(ringAt - now) }),
        ])}
      </AppText>
    </>
  );
}

function AllOffMessage() {
  const { t } = useLocale();
  return (
    <>
      <AppText variant="amount" color="onGradient">
        {t('alarms.allOff')}
      </AppText>
      <AppText variant="label" color="onGradient">
        {t('alarms.allOffHint')}
      </AppText>
    </>
  );
}

/** Shows each snoozed morning, then the countdown or why nothing can ring. */
export default function NextRingBanner() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const ringAt = useSelector(selectNextAlarmAt);
  const snoozedMornings = useSelector(selectSnoozedMornings);
  const blockingCheck = useSelector(selectBlockingCheck);
  return (
    <>
      {snoozedMornings.map(morning => (
        <SnoozedBanner key={morning.id} morning={morning} />
      ))}
      {blockingCheck && (
        <Callout
          icon="alarm-off"
          color="danger"
          title={t('readiness.status.blocked.title')}
          body={t(`readiness.check.${blockingCheck.id}.problem`)}
          action={{
            label: t('readiness.fixNow'),
            onPress: () => navigation.navigate('Readiness'),
          }}
        />
      )}
      {!blockingCheck && snoozedMornings.length === 0 && (
        <Banner gradient="banner">
          <Row>
            <View accessible style={styles.texts}>
              {ringAt === null ? (
                <AllOffMessage />
              ) : (
                <Countdown ringAt={ringAt} />
              )}
            </View>
            <Mark size={76} />
          </Row>
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
