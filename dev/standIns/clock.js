import { createEmitter } from './emitter.js';

/** A running clock that can be set and moved to another zone. */
export function createClockStandIn({ persistence, defaultZone }) {
  const { subscribe, emit } = createEmitter();
  return {
    subscribe,
    getNow: () => Date.now() + (persistence.readValue('clockOffsetMs') ?? 0),
    getZone: () => persistence.readValue('zone') ?? defaultZone,

    setNow(instant) {
      persistence.writeValue('clockOffsetMs', instant - Date.now());
      return emit();
    },
    setZone(zone) {
      persistence.writeValue('zone', zone);
      return emit();
    },
  };
}
