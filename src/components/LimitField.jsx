import { LIMIT_RANGE } from '../domain/amount.js';
import { useLocale } from '../hooks/useLocale.js';
import AmountField from './AmountField.jsx';

export default function LimitField({ currency }) {
  const { t } = useLocale();
  return (
    <AmountField
      name="limit"
      label={t('settings.limit')}
      hint={t('settings.limitHint')}
      range={LIMIT_RANGE}
      currency={currency}
    />
  );
}
