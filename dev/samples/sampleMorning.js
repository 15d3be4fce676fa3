import { MINUTE_MS, SECOND_MS } from '../../src/domain/durations.js';
import { getRingId } from '../../src/domain/morning.js';
import {
  getUpFromRing,
  setProofProgress,
  snoozeRing,
} from '../../src/domain/morningEvents.js';
import { advanceRecord } from '../../src/domain/record.js';
import { ANSWER_TIMEOUT_MS } from '../../src/domain/ringTiming.js';

const REACTION_MS = 20 * SECOND_MS;

/** Runs the next morning of the record's first alarm through the real rules. */
export function simulateMorning(
  startRecord,
  { snoozeCount, outcome },
  baseContext,
) {
  let record = startRecord;
  let context;
  const getMorning = () => record.openMornings[0];
  function advanceTo(now) {
    context = { ...baseContext, now };
    record = advanceRecord(record, context);
  }

  advanceTo(record.alarms[0].nextFireAt + REACTION_MS);
  for (let index = 0; index < snoozeCount; index += 1) {
    record = snoozeRing(record, getRingId(getMorning()), context);
    advanceTo(getMorning().ringAt + REACTION_MS);
  }
  if (outcome !== 'unanswered') {
    record = getUpFromRing(record, getRingId(getMorning()), context);
  }
  if (outcome === 'passed') {
    const { id: morningId, proofType, mathsCount: progress } = getMorning();
    record = setProofProgress(
      record,
      { morningId, proofType, progress },
      context,
    );
  }
  advanceTo(context.now + ANSWER_TIMEOUT_MS + MINUTE_MS);
  return record;
}
