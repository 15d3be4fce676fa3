import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { isTriggerSounding, RING_STYLES } from '../../domain/triggers.js';
import { createTriggerText } from '../../i18n/ringText.js';
import { isFulfilled } from './promises.js';

const CALL_TIMEOUT = { milliseconds: 3000 };
const BATCH_TIMEOUT = { milliseconds: 5000, fallback: () => false };

function addText(trigger, locale) {
  return { ...trigger, text: createTriggerText(trigger.ring, locale) };
}

/** Makes the system's triggers equal to a ring plan with the fewest calls. */
export function createTriggerSync({ scheduler, clock }) {
  const { capacity } = RING_STYLES[scheduler.ringStyle];
  const enqueue = pLimit(1);
  /** Every trigger that the system may hold, pending or displayed, by id. */
  const knownTriggers = new Map();
  /** The content with which this process armed each id. */
  const armedSignatures = new Map();
  let shownId = null;
  let latestPlan = null;

  function tryCall(promise) {
    return isFulfilled(pTimeout(promise, CALL_TIMEOUT));
  }

  function isPending(trigger) {
    return trigger.at > clock.getNow();
  }

  /** Soonest first. */
  function listUnplanned({ sounding, upcoming }) {
    const plannedIds = new Set([sounding?.id, ...upcoming.map(({ id }) => id)]);
    return [...knownTriggers.values()]
      .filter(({ id }) => !plannedIds.has(id))
      .sort((first, second) => first.at - second.at);
  }

  async function withdrawTrigger({ id }) {
    armedSignatures.delete(id);
    if (await tryCall(scheduler.withdrawTrigger(id))) {
      knownTriggers.delete(id);
    }
  }

  async function reserveSlot({ id }, plan) {
    const hasSlot = () =>
      knownTriggers.has(id) || knownTriggers.size < capacity;
    const evictable = hasSlot() ? [] : listUnplanned(plan);
    while (!hasSlot() && evictable.length > 0) {
      await withdrawTrigger(evictable.pop());
    }
    return hasSlot();
  }

  function armTrigger(trigger, locale) {
    knownTriggers.set(trigger.id, trigger);
    return tryCall(scheduler.armTrigger(addText(trigger, locale)));
  }

  async function armIfChanged(trigger, plan) {
    const signature = plan.locale.languageTag + JSON.stringify(trigger);
    if (armedSignatures.get(trigger.id) === signature || !isPending(trigger)) {
      return true;
    }
    if (!(await reserveSlot(trigger, plan))) {
      return false;
    }
    const isArmed = await armTrigger(trigger, plan.locale);
    armedSignatures.set(trigger.id, isArmed ? signature : null);
    return isArmed;
  }

  async function showSoundingTrigger(plan) {
    const { sounding } = plan;
    if (
      scheduler.ringStyle === 'service' &&
      sounding &&
      sounding.id !== shownId
    ) {
      shownId = sounding.id;
      knownTriggers.set(sounding.id, sounding);
      await tryCall(scheduler.showTrigger(addText(sounding, plan.locale)));
    }
  }

  async function armTriggers(plan) {
    await showSoundingTrigger(plan);
    const results = [];
    for (const trigger of plan.upcoming) {
      results.push(await armIfChanged(trigger, plan));
    }
    return results.every(Boolean);
  }

  // If an alarm's next trigger failed to arm, only its old ones can wake the app.
  function isReplacementUnarmed(trigger, { upcoming }) {
    const next = upcoming.find(
      ({ ring }) => ring.alarmId === trigger.ring.alarmId,
    );
    return isPending(trigger) && next && !armedSignatures.get(next.id);
  }

  // While the tone fails to play, a delivered follow-up is all that is audible.
  function isSoleAudibleTrigger(trigger, { sounding, isTonePlaying }) {
    return (
      !isTonePlaying &&
      trigger.ring.id === sounding?.ring.id &&
      isTriggerSounding(trigger, clock.getNow())
    );
  }

  async function withdrawTriggers(plan) {
    for (const trigger of listUnplanned(plan)) {
      const isNeeded =
        isReplacementUnarmed(trigger, plan) ||
        isSoleAudibleTrigger(trigger, plan);
      // A newer plan withdraws for itself, after its own save.
      if (plan === latestPlan && !isNeeded) {
        await withdrawTrigger(trigger);
      }
    }
  }

  return {
    /** Reads what earlier processes left. All of it is armed again. */
    async loadTriggers() {
      const listing = pTimeout(scheduler.listTriggers(), CALL_TIMEOUT);
      const triggers = await listing.catch(() => []);
      triggers.forEach(trigger => knownTriggers.set(trigger.id, trigger));
    },

    listRings() {
      return [...knownTriggers.values()].map(trigger => trigger.ring);
    },

    markDelivered(trigger) {
      knownTriggers.set(trigger.id, trigger);
      armedSignatures.delete(trigger.id);
      if (trigger.id !== shownId) {
        shownId = null;
      }
    },

    /** The system drops triggers silently, so the next plan arms them all. */
    invalidateTriggers() {
      armedSignatures.clear();
    },

    /** Resolves to whether every trigger of `plan` is armed. */
    armPlan(plan) {
      latestPlan = plan;
      return pTimeout(enqueue(armTriggers, plan), BATCH_TIMEOUT);
    },

    withdrawUnplanned(plan) {
      return pTimeout(enqueue(withdrawTriggers, plan), BATCH_TIMEOUT);
    },

    // The last two serve a ring for which there is no record, and so no plan.
    armTrigger,

    withdrawRing(ringId) {
      const triggers = [...knownTriggers.values()];
      return Promise.all(
        triggers.filter(({ ring }) => ring.id === ringId).map(withdrawTrigger),
      );
    },
  };
}
