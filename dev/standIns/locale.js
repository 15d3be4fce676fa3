import { chooseLanguage, LANGUAGES } from '../../src/i18n/languages.js';

/** As on a phone, a new layout direction takes effect through a restart. */
export function createLocaleStandIn({ persistence, deviceLocale, restartApp }) {
  const isRightToLeft = () =>
    persistence.readValue('isRightToLeft') ??
    LANGUAGES[chooseLanguage(deviceLocale)].isRightToLeft;

  return {
    isRightToLeft,
    getDeviceLocale: () => ({
      ...deviceLocale,
      uses24HourClock:
        persistence.readValue('uses24HourClock') ??
        deviceLocale.uses24HourClock,
    }),
    async applyDirection(shouldBeRightToLeft) {
      const needsRestart = shouldBeRightToLeft !== isRightToLeft();
      persistence.writeValue('isRightToLeft', shouldBeRightToLeft);
      if (needsRestart) {
        restartApp();
      }
    },

    setUses24HourClock: value =>
      persistence.writeValue('uses24HourClock', value),
  };
}
