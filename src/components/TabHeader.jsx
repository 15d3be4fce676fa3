import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../theme/index.js';
import AppText from './AppText.jsx';
import Row from './Row.jsx';

export default function TabHeader({ title, action }) {
  return (
    <Row isSpread style={styles.header}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.row,
    alignContent: 'center',
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.sm,
  },
});
