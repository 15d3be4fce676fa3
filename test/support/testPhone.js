import { setImmediate as flushPromises } from 'node:timers/promises';
import FakeTimers from '@sinonjs/fake-timers';
import { createStandIns } from '../../dev/standIns/index.js';
import { MINUTE_MS } from '../../src/domain/durations.js';
import { startApp } from '../../src/store/index.js';
import { createAppProcess } from './appProcess.js';
import { createTestHost } from './testHost.js';

export { flushPromises };

// Over a longer gap between triggers, the system suspends the app's timers.
const MAX_AWAKE_MS = 15 * MINUTE_MS;

let timers;

/**
 * A phone on a virtual clock, which runs the real store over the stand-ins. Its
 * storage and triggers outlive the app. Only the latest phone keeps its clock.
 */
export function createTestPhone({ now, ...hostOptions }) {
  timers?.uninstall();
  timers = FakeTimers.install({
    now,
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  });
  const host = createTestHost(hostOptions);
  const idleStandIns = createStandIns(host);
  let appProcess = null;

  const phone = {
    host,
    deliveredTriggers: [],
    /** Runs before each call that outlives the process. */
    onCall() {},

    get services() {
      return appProcess?.standIns ?? idleStandIns;
    },
    get store() {
      return appProcess.store;
    },
    isRunning: () => appProcess !== null,
    getNow: idleStandIns.clock.getNow,
    getState: () => appProcess.store.getState(),

    /** Resolves when the app is idle, even if `action` hangs or is killed. */
    async dispatch(action) {
      let result;
      Promise.resolve(appProcess.store.dispatch(action)).then(value => {
        result = value;
      });
      await flushPromises();
      return result;
    },

    kill() {
      if (appProcess) {
        appProcess.isAlive = false;
        appProcess = null;
        const systemTime = Date.now();
        timers.reset();
        timers.setSystemTime(systemTime);
      }
    },

    launch({ isForeground = true } = {}) {
      phone.kill();
      appProcess = createAppProcess(host, (...call) => phone.onCall(...call));
      phone.services.lifecycle.setForeground(isForeground);
      return phone.dispatch(startApp());
    },

    resume() {
      phone.services.lifecycle.setForeground(true);
      return appProcess ? flushPromises() : phone.launch();
    },

    /** Starts the app without a UI first, if it is not running. */
    emitEvent(type, trigger) {
      if (!appProcess) {
        phone.launch({ isForeground: false });
      }
      phone.services.scheduler.emitEvent(type, trigger);
      return flushPromises();
    },

    /** Moves the clock without running timers or delivering triggers. */
    skipTo(instant) {
      timers.setSystemTime(Date.now() + instant - phone.getNow());
    },

    /** A delivery starts the app on Android, unless `canStartApp` is false. */
    async advanceTo(
      instant,
      { canStartApp = host.ringStyle === 'service' } = {},
    ) {
      do {
        const [nextTrigger] = phone.services.scheduler.listPending();
        await runTimersUntil(Math.min(instant, nextTrigger?.at ?? instant));
        await deliverDueTriggers(canStartApp);
      } while (phone.getNow() < instant);
    },

    advanceBy: durationMs => phone.advanceTo(phone.getNow() + durationMs),
  };

  async function runTimersUntil(instant) {
    if (appProcess && instant - phone.getNow() <= MAX_AWAKE_MS) {
      let hasArrived = false;
      setTimeout(() => (hasArrived = true), instant - phone.getNow());
      while (appProcess && !hasArrived) {
        timers.next();
        await flushPromises();
      }
      // Runs the timers that are due at `instant` itself.
      timers.tick(0);
      await flushPromises();
    }
    phone.skipTo(Math.max(instant, phone.getNow()));
  }

  async function deliverDueTriggers(canStartApp) {
    const dueTriggers = phone.services.scheduler
      .listPending()
      .filter(({ at }) => at <= phone.getNow());
    if (dueTriggers.length === 0) {
      return;
    }
    if (!appProcess && canStartApp) {
      phone.launch({ isForeground: false });
    }
    phone.deliveredTriggers.push(...dueTriggers);
    phone.services.scheduler.deliverDueTriggers();
    await flushPromises();
  }

  return phone;
}
