import assert from 'node:assert/strict';
import { getRingId, isAwaitingAnswer } from '../../src/domain/morning.js';
import { reportProofProgress } from '../../src/store/thunks/morningThunks.js';
import { runWithFault } from './faults.js';
import { createExpectedSnooze } from './moneyModel.js';
import { getMorningKey } from './ringChecks.js';
import { waitUntil } from './timeSteps.js';

function findOpenMorning({ getRecord }, { id }) {
  return getRecord().openMornings.find(morning => morning.id === id);
}

export const MORNING_STEPS = {
  /** Snoozes, and sleeps until the snooze is due. */
  async snooze(world, { fault, isFromNotification }) {
    const { phone, model } = world;
    const morning = phone.getMorning();
    if (!morning || !isAwaitingAnswer(morning)) {
      return;
    }
    const alarm = model.alarmsByMorning.get(getMorningKey(morning));
    const trigger = phone.services.scheduler
      .listDisplayed()
      .find(({ ring }) => ring.id === getRingId(morning));
    const isLost = await runWithFault(phone, fault, () =>
      trigger && isFromNotification
        ? phone.emitEvent('snooze', trigger)
        : phone.snooze(),
    );
    // A crash may lose the pledge, but the alarm must then be ringing or armed.
    if (isLost && isAwaitingAnswer(findOpenMorning(phone, morning))) {
      return;
    }
    if (!isLost) {
      model.snoozes.push(createExpectedSnooze(model, alarm, phone.getNow()));
    }
    if (trigger) {
      model.answeredTriggers.push(trigger);
    }

    await waitUntil(world, phone.getNow() + alarm.snoozeMinutes * 60000);
    assert.equal(
      findOpenMorning(phone, morning)?.phase,
      'ringing',
      'A snooze did not ring on time.',
    );
  },

  async getUp({ phone }, { fault }) {
    if (phone.getMorning()) {
      await runWithFault(phone, fault, phone.getUp);
    }
  },

  async repeatEvent({ phone, model }, { eventIndex }) {
    const trigger = model.answeredTriggers.at(-1 - eventIndex);
    if (trigger) {
      await phone.emitEvent('delivered', trigger);
      await phone.emitEvent('snooze', trigger);
    }
  },

  async finishMornings({ phone }) {
    while (phone.getMorning()) {
      const morning = phone.getMorning();
      await (morning.attempt
        ? phone.dispatch(reportProofProgress(morning, morning.mathsCount))
        : phone.getUp());
    }
  },
};
