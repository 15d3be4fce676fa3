import { useDispatch } from 'react-redux';
import Button from '../../components/Button.jsx';
import Sheet from '../../components/Sheet.jsx';
import { useClock } from '../../hooks/useClock.js';
import { useLocale } from '../../hooks/useLocale.js';
import { skipNextRing, switchAlarm } from '../../store/thunks/alarmThunks.js';

export default function SwitchOffSheet({
  alarm,
  canSkip,
  hasOpenMorning,
  onClose,
}) {
  const dispatch = useDispatch();
  const { t, formatTime, formatRelativeDay } = useLocale();
  const { today } = useClock();

  function closeWith(action) {
    onClose();
    dispatch(action);
  }

  return (
    <Sheet
      title={t('alarms.switchOffTitle', { time: formatTime(alarm) })}
      body={
        hasOpenMorning ? t('alarms.endsMorning') : t('alarms.switchOffBody')
      }
      onClose={onClose}
    >
      {canSkip && !hasOpenMorning && (
        <Button
          label={t('alarms.skipNext', {
            day: formatRelativeDay(alarm.nextLocalDate, today),
          })}
          onPress={() => closeWith(skipNextRing(alarm.id))}
        />
      )}
      <Button
        variant="tinted"
        label={t('alarms.switchOff')}
        onPress={() => closeWith(switchAlarm(alarm.id, false))}
      />
    </Sheet>
  );
}
