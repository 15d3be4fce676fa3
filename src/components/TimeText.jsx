import { StyleSheet } from 'react-native';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.jsx';
import Row from './Row.jsx';

/** A large `{hour, minute}`, with AM or PM in smaller type. */
export default function TimeText({ time, variant, color, isCentered = false }) {
  const { formatTimeParts } = useLocale();
  const { digits, period } = formatTimeParts(time);
  return (
    <Row
      accessible
      gap="xs"
      style={[styles.row, isCentered && styles.centered]}
    >
      <AppText variant={variant} color={color}>
        {digits}
      </AppText>
      {period && (
        <AppText variant="heading" color={color}>
          {period}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
});
