import NativeClipboard from '@react-native-clipboard/clipboard';

/**
 * @typedef {object} Clipboard
 * @property {(text: string) => void} copyText
 */

/** @returns {Clipboard} */
export function createClipboard() {
  return { copyText: text => NativeClipboard.setString(text) };
}
