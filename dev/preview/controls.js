/** Returns the controls that span several stand-ins. */
export function createControls(standIns, host, store) {
  const { clock, scheduler, storage } = standIns;

  async function replaceStorage(values) {
    storage.suspendWrites();
    await host.database.clear();
    await host.database.setMany(values);
    host.restartApp();
  }

  return {
    replaceStorage,
    restartApp: host.restartApp,

    async jumpToNextRing() {
      const trigger = scheduler
        .listPending()
        .find(({ kind }) => kind === 'ring');
      if (trigger) {
        await Promise.all([
          clock.setNow(trigger.at),
          scheduler.deliverDueTriggers(),
        ]);
      }
    },

    async loadSampleHistory(options) {
      const { createSampleValues } = await import('../samples/sampleValues.js');
      const { language, currency } = store.getState().record.settings;
      const context = {
        now: clock.getNow(),
        zone: clock.getZone(),
        createId: host.createId,
      };
      standIns.billing.setSubscribed(true);
      await replaceStorage(
        createSampleValues({ language, currency, ...options }, context),
      );
    },

    async resetPhone() {
      host.persistence.clearValues();
      await replaceStorage({});
    },
  };
}
