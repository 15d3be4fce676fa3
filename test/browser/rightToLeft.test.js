import { expect, test } from './support/fixtures.js';
import { startSubscribed } from './support/setups.js';

test.use({ locale: 'ar-EG', language: 'ar' });

const TIME = '٢٣:٥٩';

async function getLeft(locator) {
  return (await locator.boundingBox()).x;
}

/** Measures the glyphs of every visible "23:59". */
async function expectHoursLeftOfMinutes(app) {
  await app.getText(TIME).waitFor();
  const results = await app.page
    .getByText(TIME)
    .filter({ visible: true })
    .evaluateAll(
      (elements, time) =>
        elements.map(({ firstChild: text }) => {
          const [hourLeft, minuteLeft] = [0, 3].map(offset => {
            const range = new Range();
            range.setStart(text, text.data.indexOf(time) + offset);
            range.setEnd(text, range.startOffset + 2);
            return range.getBoundingClientRect().left;
          });
          return hourLeft < minuteLeft;
        }),
      TIME,
    );
  expect(new Set(results)).toEqual(new Set([true]));
}

test('acceptance check 12: Alarms is mirrored in Arabic', async ({ app }) => {
  await startSubscribed(app);
  expect(await getLeft(app.getControl('heading', 'المنبهات'))).toBeGreaterThan(
    200,
  );
  expect(await getLeft(app.getControl('tab', 'المنبهات'))).toBeGreaterThan(280);
  expect(await getLeft(app.page.getByRole('switch'))).toBeLessThan(50);
});

test('hours stay left of minutes on every screen', async ({ app }) => {
  const { t } = app;
  await startSubscribed(app, { hour: 23, minute: 59 });
  await app.callPhone('locale.setUses24HourClock', true);
  await app.resume();
  await app.pressRow(t('date.everyDay'));
  expect(await getLeft(app.getField(t('editor.hour.label')))).toBeLessThan(
    await getLeft(app.getField(t('editor.minute.label'))),
  );
  for (const openScreen of [
    () => app.press(t('exit.cancel')),
    () => app.press(t('bedside.title')),
    () => app.ring(),
    () => app.press(t('ringing.getUp')),
    () => app.press(t('common.done')).then(() => app.openTab('Mornings')),
  ]) {
    await openScreen();
    await expectHoursLeftOfMinutes(app);
  }
});

test('the keypad stays left to right', async ({ app }) => {
  await startSubscribed(app, { proofType: 'maths' });
  await app.ring();
  await app.press(app.t('ringing.getUp'));
  expect(await getLeft(app.getButton('١'))).toBeLessThan(
    await getLeft(app.getButton('٣')),
  );
});

test('English is left to right after one restart, with the snooze still armed', async ({
  app,
}) => {
  await startSubscribed(app);
  await app.snooze();
  await app.openTab('Account');
  await app.pressRow(app.t('settings.language'));
  await app.restartAfter(() => app.choose('English'));
  expect(await getLeft(app.getControl('tab', 'Alarms'))).toBe(0);
  await expect(app.getText(/Snoozed until 0?6:54/)).toBeVisible();
});
