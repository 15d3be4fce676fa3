import { StyleSheet } from 'react-native';
import { useServices } from '../hooks/useServices.js';
import Row from './Row.jsx';

/** A row that never mirrors, for clock faces and keypads. */
export default function LeftToRightRow({ style, ...rowProps }) {
  const { locale } = useServices();
  return (
    <Row
      style={[locale.isRightToLeft() && styles.reversed, style]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
});
