import { assertValidAlarm } from '../../domain/alarmFields.js';
import { CURRENCY_CODES } from '../../domain/currencies.js';
import { createFieldAssertion } from '../../domain/fieldAssertion.js';
import { LANGUAGES } from '../../i18n/languages.js';

const FORMAT_VERSION = 1;
const LIST_FIELDS = [
  'alarms',
  'charities',
  'spots',
  'openMornings',
  'balances',
  'pendingDonations',
  'closedMornings',
  'closedDonations',
];

const assertField = createFieldAssertion('stored value');

export class NewerFormatError extends Error {}

export function encodeValue(fields) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...fields });
}

function decodeValue(text) {
  const { formatVersion, ...fields } = JSON.parse(text);
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `formatVersion ${formatVersion} is newer than ${FORMAT_VERSION}.`,
    );
  }
  assertField(formatVersion === FORMAT_VERSION, 'formatVersion');
  return fields;
}

function isRecordList(value) {
  return Array.isArray(value) && value.every(item => item?.id);
}

export function decodeRecord(text) {
  const record = decodeValue(text);
  const { language, currency } = record.settings ?? {};
  assertField(language in LANGUAGES, 'settings.language');
  assertField(CURRENCY_CODES.includes(currency), 'settings.currency');
  assertField(record.billedByCurrency, 'billedByCurrency');
  for (const fieldName of LIST_FIELDS) {
    assertField(isRecordList(record[fieldName]), fieldName);
  }
  record.alarms.forEach(assertValidAlarm);
  return record;
}

export function decodeArchive(text) {
  const { items } = decodeValue(text);
  assertField(
    isRecordList(items) && items.every(item => item.localDate),
    'items',
  );
  return items;
}
