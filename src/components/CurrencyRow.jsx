import { CURRENCY_CODES } from '../domain/currencies.js';
import { useLocale } from '../hooks/useLocale.js';
import OptionSheet from './OptionSheet.jsx';
import SheetRow from './SheetRow.jsx';

export default function CurrencyRow({ currency, onChange }) {
  const { t, formatCurrencySign, joinDetails } = useLocale();
  const createOption = code => ({
    value: code,
    label: t(`currency.${code}`),
    detail: formatCurrencySign(code),
  });
  const { label, detail } = createOption(currency);
  return (
    <SheetRow
      icon="cash-multiple"
      title={t('settings.currency')}
      subtitle={joinDetails([label, detail])}
      renderSheet={sheetProps => (
        <OptionSheet
          {...sheetProps}
          options={CURRENCY_CODES.map(createOption)}
          value={currency}
          onChange={onChange}
        />
      )}
    />
  );
}
