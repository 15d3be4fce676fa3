import { canSkipNext, findAlarm } from '../../src/domain/alarms.js';
import { selectCheckouts } from '../../src/store/selectors.js';
import {
  deleteAlarm,
  saveAlarm,
  skipNextRing,
  switchAlarm,
} from '../../src/store/thunks/alarmThunks.js';
import {
  cancelCheckout,
  sendDonations,
} from '../../src/store/thunks/donationThunks.js';
import {
  changeCurrency,
  changeLanguage,
} from '../../src/store/thunks/settingsThunks.js';
import { CHARITY, OTHER_CHARITY } from '../support/sleeper.js';
import { runWithFault } from './faults.js';
import { findNextOccurrence } from './timeSteps.js';

/** The model follows unless the app died before it could save the change. */
async function applyChange({ phone }, fault, thunk, updateModel) {
  const isLost = await runWithFault(phone, fault, () => phone.dispatch(thunk));
  if (!isLost) {
    updateModel?.();
  }
}

function changeAlarm(world, { fault }, thunk, alarm, changes) {
  const recordedUntil = world.phone.getNow();
  return applyChange(world, fault, thunk, () =>
    Object.assign(alarm, changes, { recordedUntil }),
  );
}

const getSchedule = ({ hour, minute, weekdays }) =>
  `${hour} ${minute} ${weekdays}`;

export const DAYTIME_STEPS = {
  async saveAlarm(world, { fault, alarmIndex, fields, charityIndex }) {
    const { phone, model } = world;
    const savedAlarm = model.alarms[alarmIndex];
    const alarm = savedAlarm ?? { id: phone.host.createId(), rangAt: {} };
    const charityId = [CHARITY, OTHER_CHARITY][charityIndex].id;
    const skippedDate =
      getSchedule(alarm) === getSchedule(fields) ? alarm.skippedDate : null;
    await applyChange(
      world,
      fault,
      saveAlarm({ ...fields, id: alarm.id, charityId }),
      () => {
        Object.assign(alarm, fields, {
          enabled: true,
          skippedDate,
          recordedUntil: phone.getNow(),
        });
        if (!savedAlarm && (model.isPro || model.alarms.length === 0)) {
          model.alarms.push(alarm);
        }
      },
    );
  },

  async switchAlarm(world, step) {
    const { alarmIndex, enabled } = step;
    const alarm = world.model.alarms[alarmIndex];
    if (alarm) {
      await changeAlarm(world, step, switchAlarm(alarm.id, enabled), alarm, {
        enabled,
        skippedDate: null,
      });
    }
  },

  async skipAlarm(world, step) {
    const { phone, model } = world;
    const alarm = model.alarms[step.alarmIndex];
    const context = { now: phone.getNow(), zone: model.zone };
    if (alarm && canSkipNext(findAlarm(phone.getRecord(), alarm.id), context)) {
      const skippedDate = findNextOccurrence(world, alarm).date;
      await changeAlarm(world, step, skipNextRing(alarm.id), alarm, {
        skippedDate,
      });
    }
  },

  async deleteAlarm(world, { fault, alarmIndex }) {
    const { alarms } = world.model;
    if (alarms[alarmIndex]) {
      await applyChange(world, fault, deleteAlarm(alarms[alarmIndex].id), () =>
        alarms.splice(alarmIndex, 1),
      );
    }
  },

  changeCurrency(world, { fault, currency, limitMinor }) {
    const thunk = changeCurrency({
      currency,
      monthlyLimitMinor: limitMinor,
      pledgeMinorByAlarmId: {},
    });
    return applyChange(world, fault, thunk, () =>
      Object.assign(world.model, { limitMinor }),
    );
  },

  changeLanguage: (world, { fault, language }) =>
    applyChange(world, fault, changeLanguage(language)),

  async setSubscribed({ phone, model }, { isSubscribed }) {
    if (isSubscribed || !phone.getMorning()) {
      phone.services.billing.setSubscribed(isSubscribed);
      await phone.resume();
      model.isPro = isSubscribed;
    }
  },

  send: (world, { fault, currency }) =>
    applyChange(world, fault, sendDonations(currency)),

  closeCheckout({ phone }, { state }) {
    const { listCheckouts, closeCheckout } = phone.services.apiStandIn;
    const checkout = listCheckouts().find(other => other.state === 'pending');
    if (checkout) {
      closeCheckout(checkout.id, state);
    }
  },

  async cancelCheckout(world, { fault }) {
    const [checkout] = selectCheckouts(world.phone.getState());
    if (checkout) {
      await applyChange(world, fault, cancelCheckout(checkout.id));
    }
  },
};
