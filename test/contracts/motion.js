import { createStepCounter } from '../../src/domain/steps.js';
import { describePermissionContract } from './devicePermission.js';

/** `setUp` returns `{ service, device }`, where `device` has the stand-in's controls. */
export function describeMotionContract(name, setUp) {
  describe(`motion contract: ${name}`, () => {
    let service;
    let device;
    let onSample;
    let onError;

    beforeEach(() => {
      jest.useFakeTimers();
      ({ service, device } = setUp());
      onSample = jest.fn(createStepCounter());
      onError = jest.fn();
    });

    async function simulateWalk(stepCount) {
      await jest.runAllTimersAsync();
      await Promise.all([
        device.simulateWalk(stepCount),
        jest.runAllTimersAsync(),
      ]);
    }

    describePermissionContract(setUp);

    test("a walk's samples yield its step count", async () => {
      service.subscribe(onSample, onError);

      await simulateWalk(12);

      expect(onSample).toHaveLastReturnedWith(12);
      expect(onError).not.toHaveBeenCalled();
    });

    test('samples are in m/s² and include gravity', async () => {
      service.subscribe(onSample, onError);

      await simulateWalk(1);

      const [{ x, y, z }] = onSample.mock.calls[0];
      expect(Math.hypot(x, y, z)).toBeCloseTo(9.81, 1);
    });

    test('unsubscribing stops the sensor', async () => {
      const unsubscribe = service.subscribe(onSample, onError);
      await simulateWalk(1);
      expect(device.isSensorOn()).toBe(true);

      unsubscribe();

      expect(device.isSensorOn()).toBe(false);
    });

    test('unsubscribing before the sensor starts also stops it', async () => {
      service.subscribe(onSample, onError)();

      await simulateWalk(1);

      expect(device.isSensorOn()).toBe(false);
      expect(onSample).not.toHaveBeenCalled();
    });

    test('resubscribing at once delivers each sample once', async () => {
      service.subscribe(onSample, onError)();
      service.subscribe(onSample, onError);

      await simulateWalk(12);

      const timestamps = onSample.mock.calls.map(([{ t }]) => t);
      expect(new Set(timestamps).size).toBe(timestamps.length);
      expect(onSample).toHaveLastReturnedWith(12);
    });

    test('a broken sensor is reported as an Error', async () => {
      device.setBroken(true);

      service.subscribe(onSample, onError);
      await jest.runAllTimersAsync();

      expect(onError.mock.calls).toEqual([[expect.any(Error)]]);
    });
  });
}
