import AppText from '../../components/AppText.jsx';
import ListRow from '../../components/ListRow.jsx';
import { getLocalDate } from '../../domain/localTime.js';
import { useClock } from '../../hooks/useClock.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function NextAlarmRow({ morning: { nextAlarmAt, zone } }) {
  const { t, formatInstant, formatRelativeDay } = useLocale();
  const { today } = useClock();
  if (nextAlarmAt === null) {
    return (
      <ListRow
        icon="alarm-off"
        title={t('alarms.next')}
        subtitle={t('receipt.noNextAlarm')}
      />
    );
  }
  return (
    <ListRow
      icon="alarm"
      title={t('alarms.next')}
      subtitle={formatRelativeDay(getLocalDate(nextAlarmAt, zone), today)}
      trailing={
        <AppText variant="amount">{formatInstant(nextAlarmAt, zone)}</AppText>
      }
    />
  );
}
