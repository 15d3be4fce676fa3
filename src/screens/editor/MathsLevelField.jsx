import { useController } from 'react-hook-form';
import AppText from '../../components/AppText.jsx';
import CardSection from '../../components/CardSection.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';
import { MATHS_LEVELS } from '../../domain/maths.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function MathsLevelField() {
  const { t } = useLocale();
  const { field } = useController({ name: 'mathsLevel' });
  return (
    <CardSection>
      <AppText variant="strong">{t('editor.difficulty')}</AppText>
      <SegmentedControl
        label={t('editor.difficulty')}
        options={MATHS_LEVELS.map(level => ({
          value: level,
          label: t(`editor.mathsLevel.${level}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </CardSection>
  );
}
