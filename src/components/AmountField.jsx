import { useFieldRules } from '../hooks/useFieldRules.js';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.jsx';
import TextField from './TextField.jsx';

/** The form keeps the text as typed, so "1," survives until it is finished. */
export default function AmountField({ range, currency, ...fieldProps }) {
  const { formatCurrencySign } = useLocale();
  const { createAmountRules } = useFieldRules();
  return (
    <TextField
      rules={createAmountRules(range, currency)}
      variant="amount"
      inputMode="decimal"
      selectTextOnFocus
      leading={<AppText color="quiet">{formatCurrencySign(currency)}</AppText>}
      {...fieldProps}
    />
  );
}
