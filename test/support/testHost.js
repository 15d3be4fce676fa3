import { createMemoryPersistence } from '../../dev/standIns/persistence.js';
import { createMemoryDatabase } from '../../dev/standIns/storage.js';

export const ENGLISH_DEVICE = {
  languageTags: ['en-GB'],
  countryCode: 'DE',
  currencies: ['EUR'],
  uses24HourClock: true,
};

function createIdSequence() {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}

/** Returns what createStandIns needs, held in memory. */
export function createTestHost({ storedValues, ...overrides } = {}) {
  const host = {
    persistence: createMemoryPersistence(),
    database: createMemoryDatabase(storedValues),
    ringStyle: 'service',
    defaultZone: 'Europe/Berlin',
    deviceLocale: ENGLISH_DEVICE,
    pageUrl: 'https://partner.example/',
    createId: createIdSequence(),
    openedUrls: [],
    openBrowser: url => host.openedUrls.push(url),
    restartCount: 0,
    restartApp() {
      host.restartCount += 1;
    },
    ...overrides,
  };
  return host;
}
