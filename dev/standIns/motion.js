import pLimit from 'p-limit';
import { createDeviceAccess } from './deviceAccess.js';
import {
  concatenateSamples,
  createShakeSamples,
  createStillSamples,
  createWalkSamples,
} from './motionSamples.js';

// 400 ms of samples every 50 ms: eight times faster than real time.
const BATCH_SIZE = 20;
const BATCH_INTERVAL_MS = 50;
const PAUSE_MS = 1500;
const SHAKE_MS = 6000;

export function createMotionStandIn({ persistence }) {
  const access = createDeviceAccess({ persistence, key: 'motionAccess' });
  const subscribers = new Set();
  const enqueue = pLimit(1);
  let lastSampleAt = 0;

  function failSubscribersIfBroken() {
    if (access.isBroken()) {
      const failedSubscribers = [...subscribers];
      subscribers.clear();
      failedSubscribers.forEach(({ onError }) =>
        onError(new Error('The accelerometer is broken')),
      );
    }
  }

  async function emitSamples(movement) {
    const pause = createStillSamples({ durationMs: PAUSE_MS });
    const samples = concatenateSamples([pause, movement, pause], lastSampleAt);
    lastSampleAt = samples.at(-1).t;
    while (samples.length > 0) {
      await new Promise(resolve => setTimeout(resolve, BATCH_INTERVAL_MS));
      for (const sample of samples.splice(0, BATCH_SIZE)) {
        subscribers.forEach(({ onSample }) => onSample(sample));
      }
    }
  }

  return {
    ...access,
    subscribe(onSample, onError) {
      const subscriber = { onSample, onError };
      subscribers.add(subscriber);
      Promise.resolve().then(failSubscribersIfBroken);
      return () => subscribers.delete(subscriber);
    },

    setBroken(isBroken) {
      access.setBroken(isBroken);
      failSubscribersIfBroken();
    },
    isSensorOn: () => subscribers.size > 0,
    /** Resolves once the last sample has been delivered, as does `simulateShake`. */
    simulateWalk: stepCount =>
      enqueue(emitSamples, createWalkSamples({ stepCount })),
    simulateShake: () =>
      enqueue(emitSamples, createShakeSamples({ durationMs: SHAKE_MS })),
  };
}
