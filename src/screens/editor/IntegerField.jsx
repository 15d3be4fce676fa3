import TextField from '../../components/TextField.jsx';
import { FIELD_RANGES } from '../../domain/alarmFields.js';
import { stepInteger } from '../../domain/numbers.js';
import { useFieldRules } from '../../hooks/useFieldRules.js';
import { useLocale } from '../../hooks/useLocale.js';
import StepButton from './StepButton.jsx';

export default function IntegerField({ name, stepSize }) {
  const { t, formatNumber } = useLocale();
  const { createIntegerRules } = useFieldRules();
  const range = FIELD_RANGES[name];
  const stepText = (text, direction) =>
    formatNumber(stepInteger(text, direction * stepSize, range));
  return (
    <TextField
      name={name}
      label={t(`editor.${name}.label`)}
      rules={createIntegerRules(range)}
      variant="amount"
      inputMode="numeric"
      isCentered
      selectTextOnFocus
      before={<StepButton name={name} direction={-1} stepText={stepText} />}
      after={<StepButton name={name} direction={1} stepText={stepText} />}
    />
  );
}
