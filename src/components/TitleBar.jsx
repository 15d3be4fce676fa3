import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../theme/index.js';
import AppText from './AppText.jsx';
import Row from './Row.jsx';

export default function TitleBar({ title, leading, trailing }) {
  return (
    <Row gap="xs" style={styles.bar}>
      <View style={styles.slot}>{leading}</View>
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.slot}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.row, paddingHorizontal: SPACE.sm },
  slot: { width: SIZE.touchTarget },
  title: { flex: 1 },
});
