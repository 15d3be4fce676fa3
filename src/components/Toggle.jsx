import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useLocale } from '../hooks/useLocale.js';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { createThemedStyles, createTiming, RADIUS } from '../theme/index.js';
import Touchable from './Touchable.jsx';

const THUMB_TRAVEL = 20;

export default function Toggle({ label, value, onChange }) {
  const styles = useStyles();
  const { isRightToLeft } = useLocale();
  const isMotionReduced = useReducedMotion();
  const onOffset = isRightToLeft ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = value ? onOffset : 0;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    createTiming(translateX, offset, isMotionReduced ? 0 : 150).start();
  }, [translateX, offset, isMotionReduced]);

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, { transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.switchOff,
  },
  trackOn: { backgroundColor: colors.switchOn },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onGradient,
  },
}));
