import { act, renderAsync } from '@testing-library/react-native';
import { createRef } from 'react';
import { describePermissionContract } from './devicePermission.js';

export async function renderViewfinder({ Viewfinder, device }) {
  const ref = createRef();
  const onError = jest.fn();
  device.setPermission('granted');
  await renderAsync(<Viewfinder ref={ref} onError={onError} />);
  return { ref, onError };
}

/**
 * `setUp` returns `{ service, Viewfinder, device }`, where `device` has the
 * camera stand-in's controls and `listPhotoUris`.
 */
export function describeCameraContract(name, setUp) {
  describe(`camera contract: ${name}`, () => {
    describePermissionContract(setUp);

    test('each capture resolves to the URI of a new photo', async () => {
      const camera = setUp();
      const { ref, onError } = await renderViewfinder(camera);

      const firstUri = await ref.current.capturePhoto();
      const secondUri = await ref.current.capturePhoto();

      expect(secondUri).not.toBe(firstUri);
      expect(camera.device.listPhotoUris()).toEqual([firstUri, secondUri]);
      expect(onError).not.toHaveBeenCalled();
    });

    test('a camera that cannot start calls onError', async () => {
      const camera = setUp();
      camera.device.setBroken(true);

      const { onError } = await renderViewfinder(camera);

      expect(onError).toHaveBeenCalledWith(expect.any(Error));
    });

    test('a camera that fails while running calls onError and rejects captures', async () => {
      const camera = setUp();
      const { ref, onError } = await renderViewfinder(camera);

      act(() => camera.device.setBroken(true));

      expect(onError).toHaveBeenCalledWith(expect.any(Error));
      await expect(ref.current.capturePhoto()).rejects.toThrow();
    });
  });
}
