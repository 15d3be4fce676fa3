import { I18nManager } from 'react-native';
import {
  getCountry,
  getCurrencies,
  getLocales,
  uses24HourClock,
} from 'react-native-localize';
import Restart from 'react-native-restart';
import { waitForTimeout } from './waitForTimeout.js';

/**
 * @typedef {object} DeviceLocale
 * @property {string[]} languageTags In order of preference.
 * @property {string} countryCode
 * @property {string[]} currencies
 * @property {boolean} uses24HourClock
 *
 * @typedef {object} Locale
 * @property {() => DeviceLocale} getDeviceLocale
 * @property {() => boolean} isRightToLeft The direction of the running layout.
 * @property {(isRightToLeft: boolean) => Promise<void>} applyDirection Restarts the app if the direction changes.
 */

// Android writes the direction flags asynchronously, and a restart kills the process.
const RESTART_DELAY_MS = 500;

/** @returns {Locale} */
export function createLocale() {
  return {
    getDeviceLocale: () => ({
      languageTags: getLocales().map(locale => locale.languageTag),
      countryCode: getCountry(),
      currencies: getCurrencies(),
      uses24HourClock: uses24HourClock(),
    }),

    isRightToLeft: () => I18nManager.isRTL,

    async applyDirection(isRightToLeft) {
      // allowRTL(false) keeps English left to right on an Arabic phone.
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
      if (I18nManager.isRTL !== isRightToLeft) {
        await waitForTimeout(RESTART_DELAY_MS);
        Restart.restart();
      }
    },
  };
}
