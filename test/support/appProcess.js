import { createStandIns } from '../../dev/standIns/index.js';
import { createStore } from '../../src/store/index.js';

const NEVER_SETTLES = () => new Promise(() => {});

/**
 * One run of the app. A killed process makes no further call that outlives it,
 * and `onCall(name, argument)` may kill it just before such a call.
 */
export function createAppProcess(host, onCall) {
  const standIns = createStandIns(host);
  const appProcess = { standIns, isAlive: true };

  function guardMethods(service, names) {
    const guardMethod = name => argument => {
      if (appProcess.isAlive) {
        onCall(name, argument);
      }
      return appProcess.isAlive ? service[name](argument) : NEVER_SETTLES();
    };
    const entries = names.map(name => [name, guardMethod(name)]);
    return { ...service, ...Object.fromEntries(entries) };
  }

  appProcess.store = createStore({
    ...standIns,
    apiOptions: guardMethods(standIns.apiOptions, ['adapter']),
    links: guardMethods(standIns.links, ['openUrl']),
    scheduler: guardMethods(standIns.scheduler, [
      'armTrigger',
      'showTrigger',
      'withdrawTrigger',
    ]),
    sound: guardMethods(standIns.sound, ['startAlarm', 'stopSound']),
    storage: guardMethods(standIns.storage, ['writeValues']),
  });
  return appProcess;
}
