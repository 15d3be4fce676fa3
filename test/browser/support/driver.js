import { createLocale } from '../../../src/i18n/locale.js';

// 06:00 on a Monday in Berlin, an hour before a new alarm rings.
const START_TIME = '2027-06-07T04:00:00Z';

function setStartTime(page, startTime = START_TIME) {
  return page.addInitScript(instant => {
    localStorage.clockOffsetMs ??= instant - Date.now();
  }, Date.parse(startTime));
}

/** Operates the app by role and accessible name only. */
export function createDriver(page, { previewUrl, language = 'en' }) {
  const { t } = createLocale(language, { languageTags: [] });
  const getControl = (role, name) =>
    page.getByRole(role, { name, exact: true });

  const app = {
    page,
    t,
    language,
    getControl,
    getButton: name => getControl('button', name),
    getField: name => getControl('textbox', name),
    /** A row's name also holds its subtitle, so `text` may be a part of it. */
    getRow: text => page.getByRole('button', { name: text }).first(),
    /** Leaves out the screens that are mounted but covered. */
    getText: text =>
      page
        .getByText(text)
        .and(page.locator(':visible:not([aria-hidden="true"] *)'))
        .first(),

    press: name => app.getButton(name).first().click(),
    pressRow: text => app.getRow(text).click(),
    choose: name => getControl('radio', name).click(),
    openTab: name => getControl('tab', t(`tabs.${name}`)).click(),

    /** Calls a control of `window.phone`, such as "connectivity.setOnline". */
    callPhone: (path, ...args) =>
      page.evaluate(
        ([keys, values]) =>
          keys.reduce((target, key) => target[key], window.phone)(...values),
        [path.split('.'), args],
      ),
    getRecord: async () => (await app.callPhone('store.getState')).record,
    resume: () => app.callPhone('lifecycle.setForeground', true),

    async launch(startTime) {
      await setStartTime(page, startTime);
      await page.goto(`${previewUrl}phone.html`);
      await app.getButton(t('firstRun.start')).waitFor();
    },

    async restartAfter(triggerRestart) {
      await Promise.all([page.waitForEvent('load'), triggerRestart()]);
      await page.getByRole('heading').first().waitFor();
    },

    /** Lets the save of the last change finish first. */
    async restart() {
      await app.callPhone('clock.setNow', await app.callPhone('clock.getNow'));
      await app.restartAfter(() => page.reload());
    },

    loadSample: options =>
      app.restartAfter(() =>
        page.evaluate(sample => void window.phone.loadSampleHistory(sample), {
          size: 'twoWeeks',
          ...options,
        }),
      ),

    replaceStorage: values =>
      app.restartAfter(() =>
        page.evaluate(
          entries => void window.phone.replaceStorage(entries),
          values,
        ),
      ),

    async advanceClock(durationMs) {
      await app.callPhone(
        'clock.setNow',
        (await app.callPhone('clock.getNow')) + durationMs,
      );
    },

    async ring() {
      await app.callPhone('jumpToNextRing');
      await app.getButton(t('ringing.getUp')).waitFor();
    },

    async snooze(snoozeCount = 1) {
      for (let index = 0; index < snoozeCount; index += 1) {
        await app.ring();
        await app.pressRow(t('ringing.snoozeWithoutPledge'));
      }
    },

    async openPaymentPage(buttonName = t('account.send')) {
      const [paymentPage] = await Promise.all([
        page.context().waitForEvent('page'),
        app.press(buttonName),
      ]);
      await paymentPage.getByRole('button').first().waitFor();
      return paymentPage;
    },
  };
  return app;
}
