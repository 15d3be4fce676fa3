import { SECOND_MS } from '../../../src/domain/durations.js';
import { SUBSTITUTE_MATHS } from '../../../src/domain/proofs.js';
import { saveAlarm } from '../../../src/store/thunks/alarmThunks.js';
import {
  reportProofProgress,
  switchToMaths,
} from '../../../src/store/thunks/morningThunks.js';
import { parseInstant, setUpSleeper } from '../../support/sleeper.js';

async function startProof(alarm = { proofType: 'maths' }) {
  const phone = await setUpSleeper({ alarm });
  await phone.waitUntil('07:00');
  await phone.emitEvent('getUp', phone.getNotification());
  return phone;
}

function reportProgress(phone, progress) {
  return phone.dispatch(reportProofProgress(phone.getMorning(), progress));
}

test('"I\'m up" silences at once and rings again, free, after 60 s despite a kill', async () => {
  const phone = await startProof();
  await phone.waitUntil('07:00:10');
  expect(phone.isSounding()).toBe(false);
  phone.kill();
  await phone.waitUntil('07:01');
  expect(phone.isSounding()).toBe(true);
  expect(phone.listSnoozes()).toEqual([]);
});

test('progress moves the re-ring and survives a restart', async () => {
  const phone = await startProof();
  await phone.waitUntil('07:00:30');
  await reportProgress(phone, 1);
  await phone.launch();
  expect(phone.listArmedInstants()[0]).toBe(parseInstant('07:01:30'));
  expect(phone.getMorning()).toMatchObject({
    phase: 'proving',
    attempt: { progress: 1 },
  });
});

test('only reaching the target records "passed"', async () => {
  const phone = await startProof();
  await reportProgress(phone, 2);
  expect(phone.listMornings()).toMatchObject([{ proofResult: null }]);
  await reportProgress(phone, 3);
  expect(phone.listMornings()).toMatchObject([
    { proofResult: 'passed', wokeAt: parseInstant('07:00') },
  ]);
});

test('dismissing the re-ring of a begun proof ends nothing', async () => {
  const phone = await startProof();
  await phone.waitUntil('07:01');
  await phone.emitEvent('dismissed', phone.getNotification());
  expect(phone.isSounding()).toBe(true);
});

test('the proof is abandoned 15 minutes after the first "I\'m up"', async () => {
  const phone = await startProof();
  await phone.waitUntil('07:05');
  await phone.getUp();
  await phone.waitUntil('07:15');
  expect(phone.listMornings()).toMatchObject([
    { proofResult: 'abandoned', wokeAt: parseInstant('07:00') },
  ]);
});

test('the timeout never cuts off progress', async () => {
  const phone = await startProof({ proofType: 'steps', stepTarget: 30 });
  for (let stepCount = 1; stepCount <= 30; stepCount += 1) {
    await phone.advanceBy(50 * SECOND_MS);
    await reportProgress(phone, stepCount);
  }
  expect(phone.listMornings()).toMatchObject([{ proofResult: 'passed' }]);
});

test('Snooze on a re-ring pledges and clears the timeout', async () => {
  const phone = await startProof({ proofType: 'maths', snoozeMinutes: 30 });
  await phone.snoozeNextRings(1);
  await phone.waitUntil('07:31');
  expect(phone.getMorning()).toMatchObject({
    phase: 'ringing',
    attempt: null,
    snoozes: [{ billable: true }],
  });
});

test('the morning records the proof that actually ran', async () => {
  const phone = await startProof({ proofType: 'photo' });
  await phone.dispatch(switchToMaths(phone.getMorning().id, SUBSTITUTE_MATHS));
  await reportProgress(phone, 5);
  expect(phone.listMornings()).toMatchObject([
    { proofType: 'maths', mathsCount: 5, proofResult: 'passed' },
  ]);
});

test('steps reported after a fallback do not count as answers', async () => {
  const phone = await startProof({ proofType: 'steps' });
  const stepsMorning = phone.getMorning();
  await phone.dispatch(switchToMaths(stepsMorning.id));
  await phone.dispatch(reportProofProgress(stepsMorning, 12));
  expect(phone.getMorning().attempt.progress).toBe(0);
});

test('progress on one proof postpones the re-ring of a queued one', async () => {
  const phone = await setUpSleeper({ alarm: { proofType: 'maths' } });
  await phone.dispatch(saveAlarm({ id: 'B', proofType: 'maths' }));
  await phone.waitUntil('07:00');
  await phone.getUp();
  await phone.getUp();
  await phone.waitUntil('07:00:50');
  await reportProgress(phone, 1);
  await phone.waitUntil('07:01:30');
  expect(phone.isSounding()).toBe(false);
});
