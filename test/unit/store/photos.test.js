import {
  deleteAlarm,
  saveAlarm,
} from '../../../src/store/thunks/alarmThunks.js';
import {
  checkPhoto,
  createSpot,
} from '../../../src/store/thunks/photoThunks.js';
import { setUpSleeper } from '../../support/sleeper.js';

function capturePhoto({ services: { camera } }, sceneId) {
  camera.setPermission('granted');
  camera.setScene(sceneId);
  return camera.capturePhoto();
}

async function registerSpot() {
  const phone = await setUpSleeper();
  const { spot } = await phone.dispatch(
    createSpot(await capturePhoto(phone, 'kettle')),
  );
  await phone.dispatch(
    saveAlarm({ id: 'A', proofType: 'photo', spotId: spot.id }, spot),
  );
  const { photos } = phone.services;
  return { phone, spot, spotUri: photos.getSpotUri(spot.photoUri) };
}

const listPhotos = phone => phone.services.photos.listPhotoUris();

test.each([
  ['kettleRetake', true],
  ['hallway', false],
])(
  'checking "%s" gives %s and deletes the photo',
  async (sceneId, expected) => {
    const { phone, spot, spotUri } = await registerSpot();
    const uri = await capturePhoto(phone, sceneId);
    expect(await phone.dispatch(checkPhoto(uri, spot))).toBe(expected);
    expect(listPhotos(phone)).toEqual([spotUri]);
  },
);

test('any photo passes without a spot', async () => {
  const phone = await setUpSleeper();
  expect(
    await phone.dispatch(checkPhoto(await capturePhoto(phone, 'dark'), null)),
  ).toBe(true);
});

test.each([
  ['dark', 'dark'],
  ['blankWall', 'featureless'],
])('the scene "%s" is refused as %s and deleted', async (sceneId, defect) => {
  const phone = await setUpSleeper();
  expect(
    await phone.dispatch(createSpot(await capturePhoto(phone, sceneId))),
  ).toEqual({ defect });
  expect(listPhotos(phone)).toEqual([]);
});

test('a launch deletes leftover photos and keeps the spot', async () => {
  const { phone, spotUri } = await registerSpot();
  await capturePhoto(phone, 'hallway');
  await phone.launch();
  expect(listPhotos(phone)).toEqual([spotUri]);
});

test('a launch with an unreadable record deletes no photo', async () => {
  const { phone, spotUri } = await registerSpot();
  phone.services.storage.setMode('unreadable');
  await phone.launch();
  expect(listPhotos(phone)).toEqual([spotUri]);
});

test('deleting the alarm deletes its spot', async () => {
  const { phone } = await registerSpot();
  await phone.dispatch(deleteAlarm('A'));
  expect(listPhotos(phone)).toEqual([]);
});
