import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TINTS, useColors } from '../theme/index.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Row from './Row.jsx';

export default function Pill({ text, icon, color = 'link' }) {
  const colors = useColors();
  return (
    <Row
      gap="xs"
      style={[styles.pill, { backgroundColor: colors[TINTS[color]] }]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="pill" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  text: { flexShrink: 1 },
});
