import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Icon from '../../components/Icon.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import {
  createThemedStyles,
  createTiming,
  RADIUS,
  SPACE,
} from '../../theme/index.js';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 88;

/**
 * Calls `onDelete` after a swipe against the reading direction. It renders
 * `children(isSwiping)`, so that the row can ignore the release of a swipe.
 */
export default function SwipeToDelete({ onDelete, children }) {
  const styles = useStyles();
  const { isRightToLeft } = useLocale();
  const isMotionReduced = useReducedMotion();
  const [distance] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const direction = isRightToLeft ? 1 : -1;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(direction * ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setIsSwiping(true))
    .onUpdate(event =>
      distance.setValue(Math.max(0, direction * event.translationX)),
    )
    .onEnd((event, isCompleted) => {
      createTiming(distance, 0, isMotionReduced ? 1 : 200).start(() =>
        setIsSwiping(false),
      );
      if (isCompleted && direction * event.translationX >= DELETE_DISTANCE) {
        onDelete();
      }
    });

  const opacity = Animated.divide(distance, DELETE_DISTANCE);
  const translateX = Animated.multiply(distance, direction);
  return (
    <View>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.action, { opacity }]}
      >
        <Icon name="trash-can-outline" size={28} color="card" />
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children(isSwiping)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xxl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.danger,
  },
}));
