// Two-decimal currencies only, each with starting amounts of a similar worth.
const DEFAULT_AMOUNTS = {
  EUR: { pledgeMinor: 50, limitMinor: 2000 },
  USD: { pledgeMinor: 50, limitMinor: 2000 },
  GBP: { pledgeMinor: 50, limitMinor: 2000 },
  TRY: { pledgeMinor: 2000, limitMinor: 80000 },
  SAR: { pledgeMinor: 200, limitMinor: 8000 },
  AED: { pledgeMinor: 200, limitMinor: 8000 },
  EGP: { pledgeMinor: 1000, limitMinor: 40000 },
  QAR: { pledgeMinor: 200, limitMinor: 8000 },
  MAD: { pledgeMinor: 500, limitMinor: 20000 },
  CAD: { pledgeMinor: 100, limitMinor: 3000 },
  AUD: { pledgeMinor: 100, limitMinor: 3000 },
  CHF: { pledgeMinor: 50, limitMinor: 2000 },
};

export const CURRENCY_CODES = Object.keys(DEFAULT_AMOUNTS);

export function getDefaultAmounts(currency) {
  return DEFAULT_AMOUNTS[currency];
}

export function chooseCurrency(deviceCurrencies) {
  return deviceCurrencies.find(code => CURRENCY_CODES.includes(code)) ?? 'EUR';
}
