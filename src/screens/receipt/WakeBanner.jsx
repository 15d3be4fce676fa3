import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Mark from '../../components/Mark.jsx';
import TimeText from '../../components/TimeText.jsx';
import { getMinutesToWake, getMorningTime } from '../../domain/history.js';
import { useLocale } from '../../hooks/useLocale.js';

function describeDelay(morning, t) {
  if (morning.wokeAt === null) {
    return null;
  }
  const count = getMinutesToWake(morning);
  return count > 0
    ? t('receipt.afterFirstRing', { count })
    : t('receipt.onFirstRing');
}

export default function WakeBanner({ morning }) {
  const { t, formatDate, joinDetails } = useLocale();
  return (
    <Banner isCentered>
      <Mark size={60} />
      <AppText variant="label" color="onGradient" isCentered>
        {joinDetails([
          formatDate(morning.localDate, 'longDay'),
          morning.wokeAt === null ? t('receipt.rangAt') : t('receipt.gotUpAt'),
        ])}
      </AppText>
      <TimeText
        time={getMorningTime(morning)}
        variant="hero"
        color="onGradient"
        isCentered
      />
      <AppText variant="label" color="onGradient" isCentered>
        {joinDetails([morning.label, describeDelay(morning, t)])}
      </AppText>
    </Banner>
  );
}
