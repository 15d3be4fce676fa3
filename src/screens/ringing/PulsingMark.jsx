import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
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
const MAX_MARK_SIZE = 120;
const MIN_MARK_SIZE = 40;
const MARK_SHARE_OF_SPACE = 0.42;

/** Takes the height that the text leaves, and disappears if that is little. */
export default function PulsingMark() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(0);
  const markSize = Math.min(height * MARK_SHARE_OF_SPACE, MAX_MARK_SIZE);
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
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      {markSize >= MIN_MARK_SIZE && (
        <Animated.View
          style={[
            styles.halo,
            styles.outer,
            { padding: markSize / 5, transform: [{ scale }] },
          ]}
        >
          <View style={[styles.halo, { padding: markSize / 3 }]}>
            <Mark size={markSize} />
          </View>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SPACE.lg,
  },
  outer: { position: 'absolute' },
  halo: { borderRadius: RADIUS.round, backgroundColor: colors.gradientGlow },
}));
