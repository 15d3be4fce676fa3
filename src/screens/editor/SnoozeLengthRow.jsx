import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip.jsx';
import Sheet from '../../components/Sheet.jsx';
import SheetRow from '../../components/SheetRow.jsx';
import { FIELD_RANGES } from '../../domain/alarmFields.js';
import { createRange } from '../../domain/collections.js';
import { useLocale } from '../../hooks/useLocale.js';

const { min, max } = FIELD_RANGES.snoozeMinutes;
const SNOOZE_LENGTHS = createRange(max - min + 1).map(index => min + index);

export default function SnoozeLengthRow() {
  const { t, formatNumber } = useLocale();
  const { field } = useController({ name: 'snoozeMinutes' });

  const renderSheet = ({ title, onClose }) => (
    <Sheet title={title} body={t('editor.snoozeLengthHint')} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {SNOOZE_LENGTHS.map(minutes => (
          <Chip
            key={minutes}
            role="radio"
            label={t('editor.minutes', { count: minutes })}
            text={formatNumber(minutes)}
            isChecked={minutes === field.value}
            onPress={() => {
              field.onChange(minutes);
              onClose();
            }}
            style={styles.chip}
          />
        ))}
      </View>
    </Sheet>
  );

  return (
    <SheetRow
      icon="alarm-snooze"
      title={t('editor.snoozeLength')}
      subtitle={t('editor.minutes', { count: field.value })}
      renderSheet={renderSheet}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: { width: '20%' },
});
