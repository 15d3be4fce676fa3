import { Platform } from 'react-native';
import { createMemoryPersistence } from '../../../dev/standIns/persistence.js';
import { createSchedulerStandIn } from '../../../dev/standIns/scheduler.js';
import { describeSchedulerContract } from '../../contracts/scheduler.js';
import { createFakePhone } from '../fakes/phone.js';

describeSchedulerContract('stand-in', () => {
  jest.useFakeTimers();
  const service = createSchedulerStandIn({
    persistence: createMemoryPersistence(),
    clock: { getNow: () => Date.now() },
    ringStyle: Platform.select({ android: 'service', ios: 'chain' }),
  });
  return {
    service,
    deliverDueTriggers: service.deliverDueTriggers,
    answerTrigger: type => service.emitEvent(type, service.listDisplayed()[0]),
  };
});

describeSchedulerContract('notifee', () => {
  const { notifications, startProcess } = createFakePhone();
  // iOS reports a delivery only in the foreground.
  startProcess('active');
  const answers = {
    snooze: notifications.pressAction,
    getUp: notifications.pressAction,
    dismissed: notifications.dismissNotification,
    pressed: notifications.pressNotification,
  };
  return {
    service: require('../../../src/services/scheduler.js').createScheduler(),
    deliverDueTriggers: notifications.deliverDueTriggers,
    answerTrigger: type =>
      answers[type](notifications.listDisplayed()[0], type),
  };
});
