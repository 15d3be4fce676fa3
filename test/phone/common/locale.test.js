import { createFakePhone } from '../fakes/phone.js';

function setUpLocale(settings) {
  const phone = createFakePhone(settings);
  phone.startProcess();
  const locale = require('../../../src/services/locale.js').createLocale();
  return { locale, ...phone.nativeModules };
}

test('the device locale lists languages in order of preference', () => {
  expect(setUpLocale().locale.getDeviceLocale()).toEqual({
    languageTags: ['en-DE', 'tr-TR'],
    countryCode: 'DE',
    currencies: ['EUR'],
    uses24HourClock: true,
  });
});

describe.each([true, false])('applyDirection(%s)', isRightToLeft => {
  test('sets both native flags', async () => {
    const { locale, I18nManager } = setUpLocale({ isRightToLeft });

    await locale.applyDirection(isRightToLeft);

    expect(I18nManager.allowRTL).toHaveBeenCalledWith(isRightToLeft);
    expect(I18nManager.forceRTL).toHaveBeenCalledWith(isRightToLeft);
  });

  test('does not restart a layout that has this direction', async () => {
    const { locale, RNRestart } = setUpLocale({ isRightToLeft });

    locale.applyDirection(isRightToLeft);
    await jest.runAllTimersAsync();

    expect(RNRestart.restart).not.toHaveBeenCalled();
  });

  test('restarts the opposite layout after a delay', async () => {
    const { locale, RNRestart } = setUpLocale({
      isRightToLeft: !isRightToLeft,
    });

    locale.applyDirection(isRightToLeft);

    await jest.advanceTimersByTimeAsync(100);
    expect(RNRestart.restart).not.toHaveBeenCalled();
    await jest.runAllTimersAsync();
    expect(RNRestart.restart).toHaveBeenCalledTimes(1);
  });
});
