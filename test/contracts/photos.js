import { fingerprint, matchesSpot } from '../../src/domain/fingerprint.js';

/** `setUp` returns `{ photos, device }`, where `device` has the stand-in's controls. */
export function describePhotosContract(name, setUp) {
  describe(`photos contract: ${name}`, () => {
    let photos;
    let device;
    let uri;

    beforeEach(async () => {
      ({ photos, device } = setUp());
      uri = await device.addTemporaryPhoto('kettle');
    });

    test('pixels are RGBA with 64 px on the long side', async () => {
      const { width, height, data } = await photos.readPixels(uri);

      expect([width, height, data.length]).toEqual([48, 64, 48 * 64 * 4]);
    });

    test.each([
      ['kettleRetake', true],
      ['hallway', false],
    ])(
      'matching the pixels of %s with the kettle gives %s',
      async (sceneId, expected) => {
        const hash = fingerprint(await photos.readPixels(uri));
        const image = await photos.readPixels(
          await device.addTemporaryPhoto(sceneId),
        );

        expect(matchesSpot(hash, image)).toBe(expected);
      },
    );

    test('reading pixels keeps the photo and leaves no copy', async () => {
      await photos.readPixels(uri);

      expect(device.listPhotoUris()).toEqual([uri]);
    });

    test('deleting a photo is idempotent', async () => {
      await photos.deletePhoto(uri);
      await photos.deletePhoto(uri);

      expect(device.listPhotoUris()).toEqual([]);
    });

    test('a deleted photo can be neither read nor saved', async () => {
      await photos.deletePhoto(uri);

      await expect(photos.readPixels(uri)).rejects.toThrow();
      await expect(photos.saveSpotPhoto(uri, 'spot.jpg')).rejects.toThrow();
    });

    test('a spot photo outlives the temporary photo', async () => {
      await photos.saveSpotPhoto(uri, 'spot.jpg');
      await photos.deletePhoto(uri);

      expect(device.listPhotoUris()).toEqual([photos.getSpotUri('spot.jpg')]);
    });

    test('saving under the same file name twice leaves one spot photo', async () => {
      await photos.saveSpotPhoto(uri, 'spot.jpg');
      await photos.saveSpotPhoto(uri, 'spot.jpg');

      expect(device.listPhotoUris()).toEqual([
        uri,
        photos.getSpotUri('spot.jpg'),
      ]);
    });

    test('cleanup keeps only the named spot photos', async () => {
      await photos.saveSpotPhoto(uri, 'used.jpg');
      await photos.saveSpotPhoto(uri, 'unused.jpg');

      await photos.deleteUnusedPhotos(['used.jpg', 'missing.jpg']);

      expect(device.listPhotoUris()).toEqual([photos.getSpotUri('used.jpg')]);
    });

    test('cleanup works before any spot photo is saved', async () => {
      await photos.deleteUnusedPhotos([]);

      expect(device.listPhotoUris()).toEqual([]);
    });
  });
}
