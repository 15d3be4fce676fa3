import { screen } from '@testing-library/react-native';
import { createCameraStandIn } from '../../../dev/standIns/camera.js';
import { createMemoryPersistence } from '../../../dev/standIns/persistence.js';
import { createPhotosStandIn } from '../../../dev/standIns/photos.js';
import { createViewfinderStandIn } from '../../../dev/standIns/Viewfinder.jsx';
import {
  describeCameraContract,
  renderViewfinder,
} from '../../contracts/camera.jsx';
import { setUpCamera } from '../fakes/camera.js';

const CAMERA_TIMEOUT_MS = 10_000;

describeCameraContract('stand-in', () => {
  const persistence = createMemoryPersistence();
  const photos = createPhotosStandIn({ persistence });
  const camera = createCameraStandIn({ persistence, photos });
  return {
    service: camera,
    Viewfinder: createViewfinderStandIn(camera),
    device: { ...camera, listPhotoUris: photos.listPhotoUris },
  };
});

describeCameraContract('vision-camera', setUpCamera);

describe('Viewfinder on vision-camera', () => {
  let camera;

  beforeEach(() => {
    camera = setUpCamera();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('it opens the back camera', async () => {
    await renderViewfinder(camera);

    const [[connection]] = camera.session.configure.mock.lastCall;
    expect(connection.input).toBe('back');
  });

  test('photos are JPEG files, which is what the cleanup deletes', async () => {
    await renderViewfinder(camera);

    expect(camera.cameraFactory.createPhotoOutput).toHaveBeenCalledWith(
      expect.objectContaining({ containerFormat: 'jpeg' }),
    );
  });

  test('a capture has no shutter sound and no location', async () => {
    const { ref } = await renderViewfinder(camera);

    await ref.current.capturePhoto();

    expect(camera.photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
      { enableShutterSound: false },
      {},
    );
  });

  test('a capture waits until the session has started', async () => {
    camera.session.start.mockResolvedValue();
    const { ref } = await renderViewfinder(camera);

    const capture = ref.current.capturePhoto();
    await camera.device.startSession();

    expect(await capture).toBe('file:///app/tmp/0.jpg');
  });

  test('a capture times out if the session never starts', async () => {
    camera.session.start.mockResolvedValue();
    const { ref } = await renderViewfinder(camera);
    jest.useFakeTimers();

    const capture = ref.current.capturePhoto();
    jest.advanceTimersByTime(CAMERA_TIMEOUT_MS);

    await expect(capture).rejects.toThrow('timed out');
  });

  test('unmounting stops the session', async () => {
    await renderViewfinder(camera);
    expect(camera.device.isRunning()).toBe(true);

    await screen.unmountAsync();

    expect(camera.device.isRunning()).toBe(false);
  });
});
