import { expect, test } from './support/fixtures.js';
import { enterAnswer, solveProblems } from './support/maths.js';
import { startSubscribed } from './support/setups.js';

async function beginProof(app) {
  await app.ring();
  await app.press("I'm up");
}

async function takePhoto(app, sceneId) {
  await app.callPhone('camera.setScene', sceneId);
  await app.press('Take photo');
}

async function openSpotCapture(app) {
  await app.pressRow('Work');
  await app.pressRow('Photo spot');
}

async function registerKettle(app) {
  await startSubscribed(app, { proofType: 'photo' });
  await openSpotCapture(app);
  await takePhoto(app, 'kettle');
  await app.press('Use this spot');
  await app.press('Save');
  await app.getRow('Work').waitFor();
}

test('acceptance check 7: another room fails and rings again; the kettle passes', async ({
  app,
}) => {
  await registerKettle(app);
  await beginProof(app);
  await takePhoto(app, 'hallway');
  await expect(app.page.getByRole('alert')).toContainText(
    'doesn’t look like your spot',
  );
  await app.ring();
  await expect(app.getText('06:46')).toBeVisible();
  await app.press("I'm up");
  await takePhoto(app, 'kettleRetake');
  await expect(app.getText(/Photo proof.*Passed/)).toBeVisible();
  expect(await app.callPhone('photos.listPhotoUris')).toHaveLength(1);
});

test('a dark spot is refused', async ({ app }) => {
  await startSubscribed(app, { proofType: 'photo' });
  await openSpotCapture(app);
  await takePhoto(app, 'dark');
  await expect(app.page.getByRole('alert')).toContainText('too dark');
});

test('removing the spot deletes its photo', async ({ app }) => {
  await registerKettle(app);
  await openSpotCapture(app);
  await app.press('Remove');
  await app.press('Save');
  await expect.poll(() => app.callPhone('photos.listPhotoUris')).toEqual([]);
});

test('a discarded retake leaves only the saved spot', async ({ app }) => {
  await registerKettle(app);
  const expectedUris = await app.callPhone('photos.listPhotoUris');
  await openSpotCapture(app);
  await app.press('Retake');
  await takePhoto(app, 'hallway');
  await app.press('Use this spot');
  await app.press('Cancel');
  await app.press('Discard');
  await expect
    .poll(() => app.callPhone('photos.listPhotoUris'))
    .toEqual(expectedUris);
});

for (const [cause, control, expectedTitle] of [
  [
    'revoked camera access',
    ['camera.setPermission', 'denied'],
    'Dawnate can’t use the camera',
  ],
  ['a broken camera', ['camera.setBroken', true], 'The camera isn’t working'],
  [
    'a lost spot photo',
    ['photos.deleteUnusedPhotos', []],
    'Your photo spot is missing',
  ],
]) {
  test(`${cause} gives an explanation, then maths`, async ({ app }) => {
    await registerKettle(app);
    await app.callPhone(...control);
    await beginProof(app);
    await expect(app.getText(expectedTitle)).toBeVisible();
    expect(await app.callPhone('sound.getPlayingToneId')).toBeNull();
    await app.press('Solve maths instead');
    await solveProblems(app, 3);
    await expect(app.getText(/Maths proof.*Passed/)).toBeVisible();
  });
}

test('a wrong answer repeats the problem', async ({ app }) => {
  await startSubscribed(app, { proofType: 'maths' });
  await beginProof(app);
  await enterAnswer(app, 999);
  await expect(app.page.getByRole('alert')).toHaveText('Not quite. Try again.');
  await expect(app.getText('Problem 1 of 3')).toBeVisible();
});

test('a maths proof resumes after a restart', async ({ app }) => {
  await startSubscribed(app, { proofType: 'maths' });
  await beginProof(app);
  await solveProblems(app, 1);
  await app.restart();
  await solveProblems(app, 2);
  await expect(app.getText('Passed')).toBeVisible();
});

test('motion granted in Settings counts from 0 and passes, with no restart', async ({
  app,
}) => {
  await startSubscribed(app, { proofType: 'steps' });
  await app.callPhone('motion.setPermissionAnswer', 'denied');
  await beginProof(app);
  await app.press('Open Settings');
  expect(await app.callPhone('readiness.getAppSettingsVisitCount')).toBe(1);
  await app.callPhone('motion.setPermission', 'granted');
  await app.resume();
  await expect(app.getControl('progressbar', 'Steps')).toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await app.callPhone('motion.simulateWalk', 32);
  await expect(app.getText(/Step proof.*Passed/)).toBeVisible();
  expect(await app.callPhone('motion.isSensorOn')).toBe(false);
});

test('"I can\'t do this here" swaps steps for five hard problems', async ({
  app,
}) => {
  await startSubscribed(app, { proofType: 'steps' });
  await beginProof(app);
  await app.press("I can't do this here");
  await expect(app.getText('Problem 1 of 5')).toBeVisible();
  await expect(app.getControl('heading', /\d+ × \d \+ \d+/)).toBeVisible();
});

test('choosing a proof asks for its permission', async ({ app }) => {
  await startSubscribed(app);
  await app.callPhone('camera.setPermissionAnswer', 'denied');
  await app.pressRow('Work');
  await app.choose('Photo');
  await expect(app.getText('Dawnate can’t use the camera')).toBeVisible();
});

test('"Try it" practises the draft and records nothing', async ({ app }) => {
  await startSubscribed(app, { proofType: 'maths' });
  await app.pressRow('Work');
  await app.getField('Number of problems').fill('1');
  await app.press('Try it');
  await solveProblems(app, 1);
  await expect(app.page.getByRole('status')).toHaveText(
    'That would have passed.',
  );
  expect(await app.callPhone('storage.listKeys')).toEqual(['live']);
});
