import { StyleSheet, View } from 'react-native';

/** Fills its parent. While covered it stays mounted but cannot be reached. */
export default function Layer({ isCovered = false, children }) {
  return (
    <View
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
