import { createFakePhone } from '../fakes/phone.js';

function createDeferredServices() {
  return require('../../../src/services/deferred.js').createDeferredServices(
    {},
  );
}

test('a missing native module fails the first use, not the launch', () => {
  createFakePhone().startProcess();

  const { camera } = createDeferredServices();

  expect(() => camera.getPermission()).toThrow(/NitroModules/);
});

test('a service is created once and receives every call', () => {
  const deletePhoto = jest.fn();
  const createPhotos = jest.fn(() => ({ deletePhoto }));
  jest.doMock('../../../src/services/photos.js', () => ({ createPhotos }));
  const { photos } = createDeferredServices();

  photos.deletePhoto('first');
  photos.deletePhoto('second');

  expect(createPhotos).toHaveBeenCalledTimes(1);
  expect(deletePhoto.mock.calls).toEqual([['first'], ['second']]);
});
