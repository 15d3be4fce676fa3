import { StyleSheet } from 'react-native';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';

export default function Footnote({ icon = 'information-outline', text }) {
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={16} color="quiet" />
      <AppText variant="caption" color="quiet" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flexShrink: 1 },
});
