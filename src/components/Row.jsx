import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/index.js';

/** `isSpread` pushes its ends apart. Both flags wrap, for large text. */
export default function Row({
  gap = 'sm',
  isSpread = false,
  isWrapping = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: SPACE[gap] },
        isSpread && styles.spread,
        (isSpread || isWrapping) && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', rowGap: SPACE.xs },
});
