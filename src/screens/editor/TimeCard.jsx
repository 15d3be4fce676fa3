import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../components/Card.jsx';
import FieldMessage from '../../components/FieldMessage.jsx';
import { previewNextRing } from '../../domain/alarms.js';
import { useClock } from '../../hooks/useClock.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectRecord } from '../../store/selectors.js';
import { SPACE } from '../../theme/index.js';
import { parseTime } from './formValues.js';
import TimeWheels from './TimeWheels.jsx';
import WeekdayPicker from './WeekdayPicker.jsx';

function RingPreview({ alarmId }) {
  const { t, formatDuration } = useLocale();
  const clock = useClock();
  const { errors } = useFormState({ name: ['hour', 'minute'] });
  const [hour, minute, period, weekdays] = useWatch({
    name: ['hour', 'minute', 'period', 'weekdays'],
  });
  const time = parseTime({ hour, minute, period });
  const record = useSelector(selectRecord);
  const ringAt =
    time && previewNextRing(record, { id: alarmId, weekdays, ...time }, clock);
  return (
    <FieldMessage
      isCentered
      error={(errors.hour ?? errors.minute)?.message}
      hint={
        ringAt
          ? t('editor.ringsIn', {
              duration: formatDuration(ringAt - clock.now),
            })
          : t('editor.enterTime')
      }
    />
  );
}

export default function TimeCard({ alarmId }) {
  return (
    <Card style={styles.card}>
      <TimeWheels />
      <RingPreview alarmId={alarmId} />
      <WeekdayPicker />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
