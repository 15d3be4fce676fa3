import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import { resolveZone } from '../../src/domain/localTime.js';
import { createBrowserPersistence } from '../standIns/persistence.js';
import { createAudioPlayer } from './audioPlayer.js';

/** Returns what createStandIns needs from a browser. */
export function createBrowserHost() {
  return {
    persistence: createBrowserPersistence(),
    database: createAsyncStorage('dawnate'),
    ringStyle: 'service',
    defaultZone: resolveZone(
      getTimeZone(),
      Date.now(),
      -new Date().getTimezoneOffset(),
    ),
    deviceLocale: {
      languageTags: getLocales().map(locale => locale.languageTag),
      countryCode: getCountry(),
      currencies: getCurrencies(),
      uses24HourClock: uses24HourClock(),
    },
    httpAdapter: import.meta.env.HAS_BACKEND ? axios.getAdapter('xhr') : null,
    pageUrl: `${location.origin}/checkout.html`,
    createPlayer: createAudioPlayer,
    createId: () => crypto.randomUUID(),
    copyText: text => navigator.clipboard.writeText(text),
    openBrowser: url => window.open(url, '_blank', 'noopener'),
    restartApp: () => location.reload(),
  };
}
