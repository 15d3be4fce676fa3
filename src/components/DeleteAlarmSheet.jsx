import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../hooks/useLocale.js';
import { selectHasOpenMorning } from '../store/selectors.js';
import { deleteAlarm } from '../store/thunks/alarmThunks.js';
import Button from './Button.jsx';
import Sheet from './Sheet.jsx';

export default function DeleteAlarmSheet({ alarm, onDeleted, onClose }) {
  const dispatch = useDispatch();
  const { t, formatTime } = useLocale();
  const hasOpenMorning = useSelector(state =>
    selectHasOpenMorning(state, alarm.id),
  );

  function confirmDelete() {
    onClose();
    dispatch(deleteAlarm(alarm.id));
    onDeleted?.();
  }

  return (
    <Sheet
      title={t('alarms.deleteTitle', { time: formatTime(alarm) })}
      body={hasOpenMorning ? t('alarms.endsMorning') : t('alarms.deleteBody')}
      onClose={onClose}
    >
      <Button
        variant="danger"
        label={t('alarms.confirmDelete')}
        onPress={confirmDelete}
      />
    </Sheet>
  );
}
