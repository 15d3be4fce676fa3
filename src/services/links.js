import { Linking } from 'react-native';

/**
 * @typedef {object} Links
 * @property {(url: string) => Promise<void>} openUrl Opens the system browser.
 * @property {() => Promise<string | null>} getInitialUrl The link that launched the app.
 * @property {(listener: (url: string) => void) => () => void} subscribe
 */

/** @returns {Links} */
export function createLinks() {
  return {
    openUrl: url => Linking.openURL(url),
    getInitialUrl: () => Linking.getInitialURL(),

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', event =>
        listener(event.url),
      );
      return () => subscription.remove();
    },
  };
}
