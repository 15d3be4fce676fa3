import { createApiStandIn, requireConnection } from './api.js';
import { createBillingStandIn } from './billing.js';
import { createCameraStandIn } from './camera.js';
import { createClockStandIn } from './clock.js';
import { createLocaleStandIn } from './locale.js';
import { createMotionStandIn } from './motion.js';
import { createPhotosStandIn } from './photos.js';
import { createReadinessStandIn } from './readiness.js';
import { createSchedulerStandIn } from './scheduler.js';
import { createSoundStandIn } from './sound.js';
import { createStorageStandIn } from './storage.js';
import {
  createConnectivityStandIn,
  createDisplayStandIn,
  createHapticsStandIn,
  createLifecycleStandIn,
  createLinksStandIn,
} from './system.js';

/**
 * Creates a stand-in for every service. `host` supplies what differs between
 * the browser and a test; without `host.httpAdapter` the API is faked too.
 */
export function createStandIns(host) {
  const api = createApiStandIn(host);
  const clock = createClockStandIn(host);
  const connectivity = createConnectivityStandIn(host);
  const lifecycle = createLifecycleStandIn();
  const photos = createPhotosStandIn(host);
  const readiness = createReadinessStandIn({ ...host, lifecycle });
  const adapter = requireConnection(
    host.httpAdapter ?? api.adapter,
    connectivity,
  );
  return {
    apiStandIn: api,
    apiOptions: { baseUrl: '/api', adapter },
    billing: createBillingStandIn(host),
    camera: createCameraStandIn({ ...host, photos }),
    clipboard: { copyText: host.copyText },
    clock,
    connectivity,
    createId: host.createId,
    display: createDisplayStandIn(),
    haptics: createHapticsStandIn(),
    lifecycle,
    links: createLinksStandIn(host),
    locale: createLocaleStandIn(host),
    motion: createMotionStandIn(host),
    photos,
    readiness,
    scheduler: createSchedulerStandIn({
      ...host,
      clock,
      areExactAlarmsAllowed: () => readiness.getStatus('exactAlarms') === 'ok',
    }),
    sound: createSoundStandIn(host),
    storage: createStorageStandIn(host),
  };
}
