import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/index.js';
import AppText from './AppText.jsx';
import Row from './Row.jsx';

export default function SectionTitle({ title, detail, style }) {
  return (
    <Row isSpread style={[styles.row, style]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {detail && (
        <AppText variant="label" color="good">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.sm },
});
