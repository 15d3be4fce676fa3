import ListCard from '../../components/ListCard.jsx';
import TextField from '../../components/TextField.jsx';
import ToggleRow from '../../components/ToggleRow.jsx';
import { isValidLabel, MAX_LABEL_LENGTH } from '../../domain/alarmFields.js';
import { useLocale } from '../../hooks/useLocale.js';
import SnoozeLengthRow from './SnoozeLengthRow.jsx';
import ToneRow from './ToneRow.jsx';

export default function DetailsCard() {
  const { t } = useLocale();
  const validateLabel = label =>
    isValidLabel(label) ||
    t('fieldError.labelLength', { max: MAX_LABEL_LENGTH });
  return (
    <ListCard>
      <ToneRow />
      <SnoozeLengthRow />
      <ToggleRow
        name="hasVibration"
        icon="vibrate"
        title={t('editor.vibration')}
      />
      <ToggleRow
        name="hasRisingVolume"
        icon="volume-plus"
        title={t('editor.risingVolume')}
        subtitle={t('editor.risingVolumeHint')}
      />
      <TextField
        name="label"
        label={t('editor.label')}
        placeholder={t('editor.labelPlaceholder')}
        rules={{ validate: validateLabel }}
      />
    </ListCard>
  );
}
