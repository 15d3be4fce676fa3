import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useLocale } from '../hooks/useLocale.js';
import { GRADIENTS } from '../theme/index.js';

const DOWNWARDS = { x1: 0, y1: 0, x2: 0, y2: 1 };
const RIGHTWARDS = { x1: 0, y1: 0, x2: 1, y2: 0 };
const LEFTWARDS = { x1: 1, y1: 0, x2: 0, y2: 0 };

/** Fills its parent, in the reading direction unless `isVertical`. */
export default function Gradient({ name, isVertical = false }) {
  const id = useId();
  const { isRightToLeft } = useLocale();
  const horizontal = isRightToLeft ? LEFTWARDS : RIGHTWARDS;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} {...(isVertical ? DOWNWARDS : horizontal)}>
            {GRADIENTS[name].map(([offset, color]) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
