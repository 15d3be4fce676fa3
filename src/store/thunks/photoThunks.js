import {
  findSpotDefect,
  fingerprint,
  matchesSpot,
} from '../../domain/fingerprint.js';
import { isFulfilled } from '../runtime/promises.js';
import { commitRecord } from './commitThunks.js';

async function consumePhoto(photos, uri, consumeImage) {
  try {
    return await consumeImage(await photos.readPixels(uri));
  } finally {
    // A file that cannot be deleted now is deleted at the next launch.
    await isFulfilled(photos.deletePhoto(uri));
  }
}

/** Resolves to whether the photo passes. Without a spot, any photo does. */
export function checkPhoto(uri, spot) {
  return (dispatch, getState, { photos }) =>
    consumePhoto(photos, uri, image => !spot || matchesSpot(spot.hash, image));
}

/** Resolves to `{spot}`, or to `{defect}` if the photo cannot serve as one. */
export function createSpot(uri) {
  return (dispatch, getState, { photos, clock, createId }) =>
    consumePhoto(photos, uri, async image => {
      const defect = findSpotDefect(image);
      if (defect) {
        return { defect };
      }
      const id = createId();
      // A file name only: the iOS container path changes between updates.
      const photoUri = `${id}.jpg`;
      await photos.saveSpotPhoto(uri, photoUri);
      return {
        spot: {
          id,
          photoUri,
          hash: fingerprint(image),
          createdAt: clock.getNow(),
        },
      };
    });
}

/** Deletes nothing unless the record that no longer names the files is saved. */
export function deleteUnusedPhotos() {
  return async (dispatch, getState, { photos }) => {
    const { isSaved } = await dispatch(commitRecord());
    if (isSaved) {
      const fileNames = getState().record.spots.map(spot => spot.photoUri);
      await isFulfilled(photos.deleteUnusedPhotos(fileNames));
    }
  };
}
