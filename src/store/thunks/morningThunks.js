import {
  addTestRing,
  getUpFromRing,
  replaceProofWithMaths,
  setProofProgress,
  snoozeRing,
  snoozeRingWithoutPledge,
} from '../../domain/morningEvents.js';
import { commitRecord } from './commitThunks.js';

function answerRing(ringId, applyAnswer) {
  return (dispatch, getState, { ringer }) => {
    ringer.stopRing(ringId);
    return dispatch(
      commitRecord((record, context) => applyAnswer(record, ringId, context)),
    );
  };
}

export function snoozeAlarm(ringId, { hasPledge = true } = {}) {
  return answerRing(ringId, hasPledge ? snoozeRing : snoozeRingWithoutPledge);
}

export function getUp(ringId) {
  return answerRing(ringId, getUpFromRing);
}

/** `progress` counts the problems solved, steps walked or photos accepted. */
export function reportProofProgress({ id, proofType }, progress) {
  return commitRecord((record, context) =>
    setProofProgress(record, { morningId: id, proofType, progress }, context),
  );
}

export function switchToMaths(morningId, maths) {
  return commitRecord(record =>
    replaceProofWithMaths(record, morningId, maths),
  );
}

export function startTestRing() {
  return commitRecord(addTestRing);
}
