import { trigger } from 'react-native-haptic-feedback';

/**
 * @typedef {object} Haptics
 * @property {(kind: 'selection' | 'impact' | 'success' | 'error') => void} playFeedback
 */

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
};

/** @returns {Haptics} */
export function createHaptics() {
  return { playFeedback: kind => trigger(FEEDBACK_TYPES[kind]) };
}
