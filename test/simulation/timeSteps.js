import {
  getStartOfDate,
  isWithinAnswerTimeout,
  listActiveAlarms,
  listOccurrences,
} from './scheduleModel.js';
import { assertRingWasDelivered, assertMorningsOpened } from './ringChecks.js';

const SECOND_MS = 1000;
const MINUTE_MS = 60000;
const TWO_WEEKS_MS = 15 * 24 * 60 * MINUTE_MS;

function listDueOccurrences(model, from, to) {
  return listActiveAlarms(model).flatMap(alarm =>
    listOccurrences(alarm, { from, to, zone: model.zone }),
  );
}

export function findNextOccurrence({ model, phone }, alarm) {
  const from = phone.getNow();
  return listOccurrences(alarm, {
    from,
    to: from + TWO_WEEKS_MS,
    zone: model.zone,
  })[0];
}

/** `getFoundAt(occurrence)` is when the app first ran after that occurrence. */
function recordOccurrences(world, occurrences, getFoundAt) {
  assertMorningsOpened(world, occurrences);
  for (const occurrence of occurrences) {
    const { alarm, key, at } = occurrence;
    world.model.alarmsByMorning.set(`${alarm.id} ${at}`, { ...alarm });
    alarm.enabled = alarm.weekdays.length > 0;
    alarm.recordedUntil = Math.max(alarm.recordedUntil, at);
    if (isWithinAnswerTimeout(occurrence, getFoundAt(occurrence))) {
      alarm.rangAt[key] = at;
    }
  }
}

// A ring missed at a time that the history already covers is not recorded again.
function recordLateOccurrences(world, occurrences) {
  const now = world.phone.getNow();
  const isNew = occurrence =>
    isWithinAnswerTimeout(occurrence, now) ||
    occurrence.at > occurrence.alarm.recordedUntil;
  recordOccurrences(world, occurrences.filter(isNew), () => now);
}

/** The app keeps running, so each ring is found on time. */
export async function waitUntil(world, instant) {
  const { phone, model } = world;
  const occurrences = listDueOccurrences(model, phone.getNow(), instant);
  await phone.advanceTo(instant);
  recordOccurrences(world, occurrences, ({ at }) => at);
}

/** Returns false if no alarm rings by `deadline`. */
export async function sleepUntilRing(world, deadline) {
  const occurrences = listDueOccurrences(
    world.model,
    world.phone.getNow(),
    deadline,
  );
  await waitUntil(
    world,
    Math.min(deadline, ...occurrences.map(({ at }) => at)),
  );
  return occurrences.length > 0;
}

async function passTime(world, minutes, movePhone) {
  const from = world.phone.getNow();
  const occurrences = listDueOccurrences(
    world.model,
    from,
    from + minutes * MINUTE_MS,
  );
  await movePhone(from + minutes * MINUTE_MS);
  recordLateOccurrences(world, occurrences);
  return occurrences;
}

export const TIME_STEPS = {
  ignoreRing: (world, { seconds }) =>
    waitUntil(world, world.phone.getNow() + seconds * SECOND_MS),

  /** No JavaScript runs, so the system's triggers alone must ring. */
  async stayAway(world, { minutes }) {
    const { phone } = world;
    const occurrences = await passTime(world, minutes, async instant => {
      phone.kill();
      await phone.advanceTo(instant, { canStartApp: false });
      await phone.launch();
    });
    occurrences.forEach(occurrence =>
      assertRingWasDelivered(phone, occurrence),
    );
  },

  reboot: (world, { minutes }) =>
    passTime(world, minutes, async instant => {
      world.phone.kill();
      world.phone.skipTo(instant);
      await world.phone.advanceTo(instant);
      await world.phone.resume();
    }),

  moveClock: (world, { minutes }) =>
    passTime(world, minutes, async instant => {
      await world.phone.services.clock.setNow(instant);
      await world.phone.advanceTo(instant);
    }),

  async fly(world, { zone }) {
    const { phone, model } = world;
    const now = phone.getNow();
    const pendingOccurrences = listActiveAlarms(model).map(alarm =>
      findNextOccurrence(world, alarm),
    );
    model.zone = zone;
    await phone.services.clock.setZone(zone);
    // The wall clock may have jumped over the pending occurrence.
    const jumpedOccurrences = pendingOccurrences.flatMap(({ alarm, date }) =>
      listOccurrences(alarm, {
        from: getStartOfDate(date, zone) - 1,
        to: now,
        zone,
      }),
    );
    recordLateOccurrences(world, jumpedOccurrences);
  },
};
