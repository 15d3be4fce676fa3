import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Read once for the whole app, so that a component knows it when it mounts.
let isReduced = false;
const listeners = new Set();

function setIsReduced(value) {
  isReduced = value;
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);

export function useReducedMotion() {
  return useSyncExternalStore(subscribe, () => isReduced);
}
