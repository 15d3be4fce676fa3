import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors.js';

// A context, so that every view does not subscribe to the system's appearance.
export const ColorSchemeContext = createContext('light');

export function useIsDark() {
  return useContext(ColorSchemeContext) === 'dark';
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
