import { RING_STYLES } from '../../src/domain/triggers.js';
import { createEmitter } from './emitter.js';

/** The system's trigger list, which outlives the app. */
export function createSchedulerStandIn({
  persistence,
  clock,
  ringStyle,
  areExactAlarmsAllowed = () => true,
}) {
  const { capacity } = RING_STYLES[ringStyle];
  const { subscribe, emit } = createEmitter();
  const listPending = () => persistence.readValue('pendingTriggers') ?? [];
  const listDisplayed = () => persistence.readValue('displayedTriggers') ?? [];
  const omitId = (triggers, id) => triggers.filter(other => other.id !== id);
  let isFailing = false;

  function removeTrigger(id) {
    persistence.writeValue('pendingTriggers', omitId(listPending(), id));
    persistence.writeValue('displayedTriggers', omitId(listDisplayed(), id));
  }

  function displayTrigger(trigger) {
    removeTrigger(trigger.id);
    persistence.writeValue('displayedTriggers', [...listDisplayed(), trigger]);
  }

  return {
    ringStyle,
    subscribe,
    async armTrigger(trigger) {
      const others = omitId(listPending(), trigger.id);
      if (trigger.at <= clock.getNow()) {
        throw new RangeError(`trigger.at ${trigger.at} is in the past.`);
      }
      if (isFailing || others.length >= capacity) {
        throw new Error(`The scheduler refused trigger ${trigger.id}.`);
      }
      // Without the permission, notifee arms nothing and reports nothing.
      if (areExactAlarmsAllowed()) {
        const triggers = [...others, trigger];
        triggers.sort((first, second) => first.at - second.at);
        persistence.writeValue('pendingTriggers', triggers);
      }
    },
    async showTrigger(trigger) {
      // Android has one foreground service, and so one displayed ring.
      listDisplayed()
        .filter(({ kind }) => ringStyle === 'service' && kind === 'ring')
        .forEach(({ id }) => removeTrigger(id));
      displayTrigger(trigger);
    },
    withdrawTrigger: async id => removeTrigger(id),
    listTriggers: async () => [...listPending(), ...listDisplayed()],

    /** Soonest first. */
    listPending,
    listDisplayed,
    emitEvent: (type, trigger) => emit({ type, trigger }),
    deliverDueTriggers() {
      const dueTriggers = listPending().filter(
        ({ at }) => at <= clock.getNow(),
      );
      dueTriggers.forEach(displayTrigger);
      return Promise.all(
        dueTriggers.map(trigger => emit({ type: 'delivered', trigger })),
      );
    },
    setFailing(value) {
      isFailing = value;
    },
  };
}
