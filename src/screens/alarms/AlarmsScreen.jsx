import { useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import IconButton from '../../components/IconButton.jsx';
import Screen from '../../components/Screen.jsx';
import TabHeader from '../../components/TabHeader.jsx';
import { useAddAlarm } from '../../hooks/useAddAlarm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectAlarms } from '../../store/selectors.js';
import AlarmRow from './AlarmRow.jsx';
import LapseNotice from './LapseNotice.jsx';
import NextRingBanner from './NextRingBanner.jsx';
import PermissionSheet from './PermissionSheet.jsx';
import UnpaidCard from './UnpaidCard.jsx';

export default function AlarmsScreen({ navigation }) {
  const { t } = useLocale();
  const addAlarm = useAddAlarm();
  const alarms = useSelector(selectAlarms);
  const hasAlarms = alarms.length > 0;

  const bedsideButton = hasAlarms && (
    <IconButton
      icon="weather-night"
      label={t('bedside.title')}
      color="link"
      onPress={() => navigation.navigate('Bedside')}
    />
  );
  return (
    <Screen
      header={<TabHeader title={t('tabs.Alarms')} action={bedsideButton} />}
    >
      <LapseNotice />
      {hasAlarms && <NextRingBanner />}
      <UnpaidCard isShownWhenZero={hasAlarms} />
      {alarms.map(alarm => (
        <AlarmRow key={alarm.id} alarm={alarm} />
      ))}
      {hasAlarms ? (
        <PermissionSheet />
      ) : (
        <EmptyState title={t('alarms.emptyTitle')} body={t('alarms.emptyBody')}>
          <Button icon="plus" label={t('alarms.add')} onPress={addAlarm} />
        </EmptyState>
      )}
    </Screen>
  );
}
