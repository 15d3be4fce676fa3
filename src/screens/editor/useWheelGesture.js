import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';

export const WHEEL_ROW_HEIGHT = 48;

// Below the scroll view's own threshold, so that the wheel wins the drag.
const ACTIVATION_DISTANCE = 5;
const COAST_SECONDS = 0.2;
const SETTLE_DURATION_MS = 450;

/**
 * Turns a vertical drag into a fractional, unbounded `position`, and calls
 * `onSelect` with each integer that it reaches and the previous one.
 */
export function useWheelGesture(value, onSelect) {
  const isMotionReduced = useReducedMotion();
  const [rowOffset] = useState(() => new Animated.Value(0));
  const [turn, setTurn] = useState(null);

  const handleRowOffset = useEffectEvent(({ value: offset }) => {
    if (!turn) {
      return;
    }
    const position = turn.startValue + offset;
    setTurn({ ...turn, position });
    if (Math.round(position) !== Math.round(turn.position)) {
      onSelect(Math.round(position), Math.round(turn.position));
    }
  });

  useEffect(() => {
    const listenerId = rowOffset.addListener(event => handleRowOffset(event));
    return () => rowOffset.removeListener(listenerId);
  }, [rowOffset]);

  function startTurn() {
    Keyboard.dismiss();
    rowOffset.stopAnimation();
    setTurn({ startValue: value, position: value });
  }

  function settleTurn({ translationY, velocityY }) {
    const coastY = isMotionReduced ? 0 : velocityY * COAST_SECONDS;
    Animated.timing(rowOffset, {
      toValue: Math.round(-(translationY + coastY) / WHEEL_ROW_HEIGHT),
      duration: isMotionReduced ? 1 : SETTLE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start(({ finished }) => finished && setTurn(null));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(startTurn)
    .onUpdate(event =>
      rowOffset.setValue(-event.translationY / WHEEL_ROW_HEIGHT),
    )
    .onEnd(settleTurn);

  return {
    gesture,
    position: turn?.position ?? value,
    isTurning: turn !== null,
  };
}
