import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { WHEEL_ROW_HEIGHT } from './useWheelGesture.js';

const NEIGHBOUR_SCALE = 0.55;

/** At rest it leaves the middle row to the text input. */
export default function WheelNumbers({ position, isTurning, formatValue }) {
  const offsets = isTurning ? [-2, -1, 0, 1, 2] : [-1, 1];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {offsets.map(offset => {
        const number = Math.round(position) + offset;
        const distance = number - position;
        const shrinkage =
          Math.min(Math.abs(distance), 1) * (1 - NEIGHBOUR_SCALE);
        const transform = [
          { translateY: distance * WHEEL_ROW_HEIGHT },
          { scale: 1 - shrinkage },
        ];
        return (
          <AppText
            key={offset}
            variant={offset === 0 ? 'display' : 'wheel'}
            color={offset === 0 ? 'text' : 'quiet'}
            style={[styles.number, { transform }]}
          >
            {formatValue(number)}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  number: { position: 'absolute' },
});
