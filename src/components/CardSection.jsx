import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/index.js';

/** A part of a ListCard that is not a row. */
export default function CardSection({ children }) {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingVertical: SPACE.md },
});
