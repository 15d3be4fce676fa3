import { createRange } from '../../src/domain/collections.js';
import { getDefaultAmounts } from '../../src/domain/currencies.js';

const LABELS = {
  en: ['Work', 'Long run', 'Airport'],
  tr: ['İş', 'Uzun koşu', 'Havalimanı'],
  ar: ['العمل', 'الجري', 'المطار'],
};

/** The first alarm is the one that makes the history. */
export function createSampleAlarms({ alarmCount, language, currency }) {
  const { pledgeMinor } = getDefaultAmounts(currency);
  const [work, run, airport] = LABELS[language];
  const namedAlarms = [
    {
      hour: 6,
      minute: 45,
      weekdays: createRange(7),
      label: work,
      proofType: 'maths',
    },
    {
      hour: 8,
      minute: 30,
      weekdays: [6],
      label: run,
      pledgeMinor: 2 * pledgeMinor,
      proofType: 'steps',
      stepTarget: 40,
    },
    { hour: 9, minute: 10, label: airport },
  ];
  return createRange(alarmCount).map(
    index =>
      namedAlarms[index] ?? { hour: 10, minute: index, weekdays: [index % 7] },
  );
}
