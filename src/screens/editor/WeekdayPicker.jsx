import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { SPACE } from '../../theme/index.js';

export default function WeekdayPicker() {
  const { t, weekOrder, formatWeekday } = useLocale();
  const { field } = useController({ name: 'weekdays' });
  const weekdays = field.value;

  function toggleWeekday(weekday) {
    field.onChange(
      weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <View role="group" aria-label={t('editor.repeat')} style={styles.row}>
      {weekOrder.map(weekday => (
        <Chip
          key={weekday}
          role="checkbox"
          label={formatWeekday(weekday)}
          text={t(`date.initials.${weekday}`)}
          isChecked={weekdays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACE.sm },
  chip: { flex: 1 },
});
