import { Platform } from 'react-native';
import { createMotionStandIn } from '../../../dev/standIns/motion.js';
import { createMemoryPersistence } from '../../../dev/standIns/persistence.js';
import { describeMotionContract } from '../../contracts/motion.js';
import { setUpMotion } from '../fakes/motion.js';

describeMotionContract('stand-in', () => {
  const motion = createMotionStandIn({
    persistence: createMemoryPersistence(),
  });
  return { service: motion, device: motion };
});

describeMotionContract('react-native-sensors', setUpMotion);

describe('motion on react-native-sensors', () => {
  test('creating the service makes no native call', () => {
    const { permissionsModule, sensorModule } = setUpMotion();

    expect(permissionsModule.check).not.toHaveBeenCalled();
    expect(sensorModule.setUpdateInterval).not.toHaveBeenCalled();
  });

  test('the sampling interval is 20 ms', () => {
    const { service, sensorModule } = setUpMotion();

    service.subscribe(jest.fn(), jest.fn());

    expect(sensorModule.setUpdateInterval).toHaveBeenCalledWith(20);
  });

  test("the platform's motion permission is requested", async () => {
    const { service, permissionsModule } = setUpMotion();

    await service.requestPermission();

    expect(permissionsModule.request).toHaveBeenCalledWith(
      Platform.select({
        android: 'android.permission.ACTIVITY_RECOGNITION',
        ios: 'ios.permission.MOTION',
      }),
    );
  });

  test('a permission that the system does not have counts as granted', async () => {
    const { service, permissionsModule } = setUpMotion();
    permissionsModule.check.mockResolvedValue('unavailable');

    expect(await service.getPermission()).toBe('granted');
  });
});
