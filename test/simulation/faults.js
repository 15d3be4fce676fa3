import assert from 'node:assert/strict';

const FAULT_SWITCHES = {
  failWrite: ({ services }, isOn) =>
    services.storage.setMode(isOn ? 'full' : 'normal'),
  failScheduler: ({ services }, isOn) => services.scheduler.setFailing(isOn),
  offline: ({ services }, isOn) => services.connectivity.setOnline(!isOn),
  kill(phone, isOn, { callIndex }) {
    let callCount = 0;
    phone.onCall = () => isOn && callCount++ === callIndex && phone.kill();
  },
};

/**
 * Runs `runAction` under `fault`, then clears the fault and resumes the app.
 * Returns whether the action's change may have been lost.
 */
export async function runWithFault(phone, fault, runAction) {
  if (!fault) {
    await runAction();
    return false;
  }
  const storedText = phone.host.database.values.live;
  FAULT_SWITCHES[fault.type](phone, true, fault);
  await runAction();
  FAULT_SWITCHES[fault.type](phone, false, fault);
  // Half of the failed writes are followed by a kill before their retry.
  if (fault.type === 'failWrite' && fault.callIndex % 2 === 0) {
    phone.kill();
  }
  const mayBeLost =
    !phone.isRunning() && phone.host.database.values.live === storedText;
  await phone.resume();
  assert(phone.getState().record, 'The record did not load after a fault.');
  return mayBeLost;
}
