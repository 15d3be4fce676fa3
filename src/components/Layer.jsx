import { StyleSheet, View } from 'react-native';

/** Fills its parent. While covered it stays mounted but cannot be reached. */
export default function Layer({ isCovered = false, children }) {
  return (
    <View
      // Otherwise covering it would move its native children to a new parent.
      collapsable={false}
      aria-hidden={isCovered}
      inert={isCovered}
      style={[StyleSheet.absoluteFill, isCovered && styles.covered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { opacity: 0, pointerEvents: 'none' },
});
