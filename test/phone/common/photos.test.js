import { createPhotosStandIn } from '../../../dev/standIns/photos.js';
import { createMemoryPersistence } from '../../../dev/standIns/persistence.js';
import { describePhotosContract } from '../../contracts/photos.js';
import { setUpPhotos } from '../fakes/photos.js';

describePhotosContract('stand-in', () => {
  const photos = createPhotosStandIn({
    persistence: createMemoryPersistence(),
  });
  return { photos, device: photos };
});

describePhotosContract('file system', setUpPhotos);

describe('photos on the file system', () => {
  let photos;
  let device;
  let files;
  let fileSystemModule;
  let uri;

  beforeEach(async () => {
    ({ photos, device, files, fileSystemModule } = setUpPhotos());
    uri = await device.addTemporaryPhoto('blankWall');
  });

  test("the spot photo's directory is excluded from backups", async () => {
    await photos.saveSpotPhoto(uri, 'spot.jpg');

    const [directory, options] = fileSystemModule.mkdir.mock.lastCall;
    expect(photos.getSpotUri('spot.jpg')).toBe(`file://${directory}/spot.jpg`);
    expect(options).toEqual({ NSURLIsExcludedFromBackupKey: true });
  });

  test('a resized copy that cannot be decoded is deleted', async () => {
    fileSystemModule.readFile.mockResolvedValue(btoa('not a JPEG'));

    await expect(photos.readPixels(uri)).rejects.toThrow();

    expect(device.listPhotoUris()).toEqual([uri]);
  });

  test('a resized copy that cannot be stored is deleted', async () => {
    fileSystemModule.moveFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(photos.saveSpotPhoto(uri, 'spot.jpg')).rejects.toThrow(
      'ENOSPC',
    );

    expect(device.listPhotoUris()).toEqual([uri]);
  });

  test('cleanup deletes the resized copy of an interrupted check', async () => {
    await new Promise(resolve => {
      fileSystemModule.readFile.mockImplementation(() => {
        resolve();
        return new Promise(() => {});
      });
      photos.readPixels(uri);
    });
    expect(device.listPhotoUris()).toHaveLength(2);

    await photos.deleteUnusedPhotos([]);

    expect(device.listPhotoUris()).toEqual([]);
  });

  test('cleanup keeps temporary files that are not photos', async () => {
    const { pathname } = new URL('other.db', uri);
    files.set(pathname, Buffer.from('data'));

    await photos.deleteUnusedPhotos([]);

    expect([...files.keys()]).toEqual([pathname]);
  });
});
