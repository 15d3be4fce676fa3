import { parseAmount } from '../domain/amount.js';
import { parseInteger } from '../domain/numbers.js';
import { useLocale } from './useLocale.js';

const EXAMPLE_AMOUNT_MINOR = 150;

/** Turns the domain's parsers into translated react-hook-form rules. */
export function useFieldRules() {
  const { t, formatAmount, formatMoney } = useLocale();
  return {
    createAmountRules: (range, currency) => ({
      validate(text) {
        const { error } = parseAmount(text, range);
        return (
          !error ||
          t(`amountError.${error}`, {
            example: formatAmount(EXAMPLE_AMOUNT_MINOR),
            min: formatMoney(range.min, currency),
            max: formatMoney(range.max, currency),
          })
        );
      },
    }),
    createIntegerRules: range => ({
      validate: text =>
        parseInteger(text, range) !== null || t('fieldError.range', range),
    }),
  };
}
