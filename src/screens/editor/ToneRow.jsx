import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import OptionList from '../../components/OptionList.jsx';
import Sheet from '../../components/Sheet.jsx';
import SheetRow from '../../components/SheetRow.jsx';
import { TONE_IDS } from '../../domain/tones.js';
import { useLocale } from '../../hooks/useLocale.js';
import {
  startTonePreview,
  stopTonePreview,
} from '../../store/thunks/alarmThunks.js';

function ToneSheet({ title, value, onChange, onClose }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const [preview, setPreview] = useState(null);
  useEffect(() => () => dispatch(stopTonePreview()), [dispatch]);

  async function chooseTone(toneId) {
    const ownPreview = { toneId };
    onChange(toneId);
    setPreview(ownPreview);
    await dispatch(startTonePreview(toneId));
    setPreview(current => (current === ownPreview ? null : current));
  }

  const options = TONE_IDS.map(toneId => ({
    value: toneId,
    label: t(`tone.${toneId}`),
    icon: toneId === preview?.toneId ? 'volume-high' : 'play-circle-outline',
  }));
  return (
    <Sheet
      title={title}
      body={t('editor.toneHint')}
      closeLabel={t('common.done')}
      onClose={onClose}
    >
      <OptionList
        label={title}
        options={options}
        value={value}
        onChange={chooseTone}
      />
    </Sheet>
  );
}

export default function ToneRow() {
  const { t } = useLocale();
  const { field } = useController({ name: 'toneId' });
  return (
    <SheetRow
      icon="music-note"
      title={t('editor.tone')}
      subtitle={t(`tone.${field.value}`)}
      renderSheet={sheetProps => (
        <ToneSheet
          {...sheetProps}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );
}
