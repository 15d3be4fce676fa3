const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** Minor units are divided for display only, where the result is exact. */
export function createNumberFormatters(languageTag) {
  // Constructing an Intl formatter is slow on Hermes.
  const formats = new Map();
  function formatWithOptions(value, options) {
    const key = JSON.stringify(options);
    if (!formats.has(key)) {
      formats.set(key, new Intl.NumberFormat(languageTag, options));
    }
    return formats.get(key).format(value);
  }

  function formatNumber(value, minimumIntegerDigits = 1) {
    return formatWithOptions(value, { minimumIntegerDigits });
  }

  function formatMoney(amountMinor, currency) {
    return formatWithOptions(amountMinor / 100, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
    });
  }

  function formatTotals(totals) {
    return totals.map(total => formatMoney(total.amountMinor, total.currency));
  }

  /** Formats an amount for a text field, in a form that parseAmount reads. */
  function formatAmount(amountMinor) {
    return formatWithOptions(amountMinor / 100, {
      minimumFractionDigits: 2,
      useGrouping: false,
    });
  }

  // Hermes on iOS has no formatToParts.
  function formatCurrencySign(currency) {
    return formatMoney(0, currency)
      .replace(/[0٠][.,٫][0٠]{2}/, '')
      .replace(DIRECTION_MARKS, '')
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
