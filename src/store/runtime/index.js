import { createHttpClient } from '../../api/client.js';
import { createApi } from '../../api/endpoints.js';
import { createRepository } from './repository.js';
import { createRinger } from './ringer.js';
import { createTriggerSync } from './triggerSync.js';

/** Creates the thunks' extra argument: the services and their coordinators. */
export function createRuntime(services, getInstallId) {
  let replanTimer;
  return {
    ...services,
    api: createApi(createHttpClient(services.apiOptions, getInstallId)),
    repository: createRepository(services.storage),
    ringer: createRinger(services.sound),
    triggerSync: createTriggerSync(services),

    /** The load of the live record that is in flight, shared by its callers. */
    pendingLoad: null,
    /** Each "I'm up" made before the record loaded, to be applied once it has. */
    unrecordedWakeUps: [],
    hasEnteredForeground: false,

    setReplanTimer(callback, delayMs) {
      clearTimeout(replanTimer);
      replanTimer = setTimeout(callback, delayMs);
    },
  };
}
