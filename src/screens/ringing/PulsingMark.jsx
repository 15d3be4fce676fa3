import { useEffect, useState } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import Mark from '../../components/Mark.jsx';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import {
  createThemedStyles,
  createTiming,
  RADIUS,
  SPACE,
} from '../../theme/index.js';

const PULSE_DURATION_MS = 900;
const PULSE_SCALE = 1.06;
const MARK_SHARE_OF_HEIGHT = 0.14;

export default function PulsingMark() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const markSize = useWindowDimensions().height * MARK_SHARE_OF_HEIGHT;
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.sequence([
        createTiming(scale, PULSE_SCALE, PULSE_DURATION_MS),
        createTiming(scale, 1, PULSE_DURATION_MS),
      ]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [scale, isMotionReduced]);

  return (
    <View style={styles.container}>
      <Animated.View
        style={[styles.halo, { padding: markSize / 5, transform: [{ scale }] }]}
      >
        <View style={[styles.halo, { padding: markSize / 3 }]}>
          <Mark size={markSize} />
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.md,
  },
  halo: { borderRadius: RADIUS.round, backgroundColor: colors.gradientGlow },
}));
