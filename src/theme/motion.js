import { Animated, Platform } from 'react-native';

/** Animates an opacity or a transform, off the JavaScript thread on a phone. */
export function createTiming(animatedValue, toValue, durationMs) {
  return Animated.timing(animatedValue, {
    toValue,
    duration: durationMs,
    useNativeDriver: Platform.select({ native: true, default: false }),
  });
}
