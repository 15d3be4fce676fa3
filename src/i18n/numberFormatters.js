import { memoize } from '../domain/memoize.js';

const RIGHT_TO_LEFT_MARKS = /[\u061c\u200f]/g;

/** Minor units are divided for display only, where the result is exact. */
export function createNumberFormatters(languageTag) {
  // Constructing an Intl formatter is slow on Hermes.
  const createFormat = options => new Intl.NumberFormat(languageTag, options);
  const getIntegerFormat = memoize(minimumIntegerDigits =>
    createFormat({ minimumIntegerDigits }),
  );
  const getDecimalFormat = memoize(minimumFractionDigits =>
    createFormat({ minimumFractionDigits, useGrouping: false }),
  );
  const getMoneyFormat = memoize(currency =>
    createFormat({ style: 'currency', currency, minimumFractionDigits: 2 }),
  );

  function formatNumber(value, minimumDigits = 1) {
    return getIntegerFormat(minimumDigits).format(value);
  }

  function formatMoney(amountMinor, currency) {
    const text = getMoneyFormat(currency).format(amountMinor / 100);
    // The mark keeps a trailing "US$" from reading "$US" in Arabic.
    return text.replace(/[A-Z][$£]$/, '$&\u200e');
  }

  function formatTotals(totals) {
    return totals.map(total => formatMoney(total.amountMinor, total.currency));
  }

  /** Formats an amount for a text field, in a form that parseAmount reads. */
  function formatAmount(amountMinor) {
    return getDecimalFormat(2).format(amountMinor / 100);
  }

  // Hermes on iOS has no formatToParts.
  function formatCurrencySign(currency) {
    return formatMoney(0, currency)
      .replace(/[0٠][.,٫][0٠]{2}/, '')
      .replace(RIGHT_TO_LEFT_MARKS, '')
      .trim();
  }

  return {
    formatNumber,
    formatMoney,
    formatTotals,
    formatAmount,
    formatCurrencySign,
  };
}
