import { createMemoryPersistence } from '../../../dev/standIns/persistence.js';
import {
  selectMornings,
  selectPaidDonations,
} from '../../../src/store/selectors.js';
import { loadArchive } from '../../../src/store/thunks/historyThunks.js';
import sample from '../../fixtures/recordsFormat1.json';
import { parseInstant } from '../../support/sleeper.js';
import { createTestPhone } from '../../support/testPhone.js';

// Phones hold records like this sample. Never edit it: migrate it when it loads.

async function openSample() {
  const entries = Object.entries(sample).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  const phone = createTestPhone({
    now: parseInstant('06-03 07:05'),
    storedValues: Object.fromEntries(entries),
    persistence: createMemoryPersistence({ isOnline: false }),
  });
  await phone.launch({ isForeground: false });
  return phone;
}

test('the live record of format 1 opens whole', async () => {
  const { formatVersion, ...expectedRecord } = sample.live;
  const phone = await openSample();
  expect(phone.getState().record).toMatchObject(expectedRecord);
});

test('its snoozed morning rings on time', async () => {
  const phone = await openSample();
  await phone.advanceTo(parseInstant('06-03 07:09'));
  expect(phone.services.sound.getPlayingToneId()).toBe('first_light');
});

test('its archives open whole', async () => {
  const phone = await openSample();
  await phone.dispatch(loadArchive('mornings'));
  await phone.dispatch(loadArchive('donations'));
  const expectedMornings = [
    ...sample['mornings/2027-05'].items,
    ...sample['mornings/2027-06'].items,
  ];
  expect(selectMornings(phone.getState())).toMatchObject(
    expectedMornings.reverse(),
  );
  expect(selectPaidDonations(phone.getState())).toMatchObject(
    sample['donations/2027-05'].items,
  );
});
