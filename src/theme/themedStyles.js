import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors.js';

export function useIsDark() {
  return useColorScheme() === 'dark';
}

export function useColors() {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a StyleSheet per scheme, and returns the hook that selects one. */
export function createThemedStyles(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
