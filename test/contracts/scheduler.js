import { buildTrigger } from '../phone/fakes/trigger.js';

/**
 * `setUp` returns `{ service, deliverDueTriggers(), answerTrigger(type) }`.
 * `answerTrigger` acts on the displayed notification as a user would.
 */
export function describeSchedulerContract(name, setUp) {
  describe(`scheduler contract: ${name}`, () => {
    let service;
    let device;
    let listener;
    let unsubscribe;

    beforeEach(() => {
      ({ service, ...device } = setUp());
      listener = jest.fn();
      unsubscribe = service.subscribe(listener);
    });

    async function deliverTrigger(trigger) {
      await service.armTrigger(trigger);
      jest.setSystemTime(trigger.at);
      await device.deliverDueTriggers();
    }

    async function listSettledTriggers() {
      await jest.advanceTimersByTimeAsync(1000);
      return service.listTriggers();
    }

    test('an armed trigger is listed unchanged', async () => {
      await service.armTrigger(buildTrigger());

      expect(await service.listTriggers()).toEqual([buildTrigger()]);
    });

    test('arming an id again replaces its trigger', async () => {
      const replacement = buildTrigger({ at: Date.now() + 120_000 });

      await service.armTrigger(buildTrigger());
      await service.armTrigger(replacement);

      expect(await service.listTriggers()).toEqual([replacement]);
    });

    test('a trigger that is not in the future is rejected', async () => {
      await expect(
        service.armTrigger(buildTrigger({ at: Date.now() })),
      ).rejects.toThrow();

      expect(await service.listTriggers()).toEqual([]);
    });

    test('a trigger is not delivered before its instant', async () => {
      const trigger = buildTrigger();
      await service.armTrigger(trigger);

      jest.setSystemTime(trigger.at - 1);
      await device.deliverDueTriggers();

      expect(listener).not.toHaveBeenCalled();
    });

    test('a delivery reports the trigger unchanged', async () => {
      const trigger = buildTrigger();

      await deliverTrigger(trigger);

      expect(listener).toHaveBeenCalledWith({ type: 'delivered', trigger });
    });

    test('a delivered trigger is still listed', async () => {
      const trigger = buildTrigger();

      await deliverTrigger(trigger);

      expect(await listSettledTriggers()).toEqual([trigger]);
    });

    test.each(['snooze', 'getUp', 'dismissed', 'pressed'])(
      'a %s event reports the trigger unchanged',
      async type => {
        const trigger = buildTrigger();
        await deliverTrigger(trigger);

        await device.answerTrigger(type);

        expect(listener).toHaveBeenLastCalledWith({ type, trigger });
      },
    );

    test('withdrawing removes only the given pending trigger', async () => {
      await service.armTrigger(buildTrigger({ id: 'first' }));
      await service.armTrigger(buildTrigger({ id: 'second' }));

      await service.withdrawTrigger('first');

      expect(await service.listTriggers()).toMatchObject([{ id: 'second' }]);
    });

    test('withdrawing removes a displayed trigger', async () => {
      await deliverTrigger(buildTrigger({ id: 'first' }));

      await service.withdrawTrigger('first');

      expect(await listSettledTriggers()).toEqual([]);
    });

    test('withdrawing an unknown id resolves', async () => {
      await expect(service.withdrawTrigger('unknown')).resolves.toBeUndefined();
    });

    test('a past trigger shown twice is listed once', async () => {
      const trigger = buildTrigger({ at: Date.now() - 60_000 });

      await service.showTrigger(trigger);
      await service.showTrigger(trigger);

      expect(await listSettledTriggers()).toEqual([trigger]);
    });

    test('a shown ring replaces the previous one only in the service style', async () => {
      const expectedIds = { service: ['second'], chain: ['first', 'second'] };
      await deliverTrigger(buildTrigger({ id: 'first' }));

      await service.showTrigger(buildTrigger({ id: 'second' }));

      const triggers = await listSettledTriggers();
      expect(triggers.map(({ id }) => id)).toEqual(
        expectedIds[service.ringStyle],
      );
    });

    test('an unsubscribed listener receives nothing', async () => {
      unsubscribe();

      await deliverTrigger(buildTrigger());

      expect(listener).not.toHaveBeenCalled();
    });
  });
}
