import { StyleSheet } from 'react-native';
import { SIZE } from '../theme/index.js';
import Pill from './Pill.jsx';
import Touchable from './Touchable.jsx';

export default function PillButton({
  text,
  label = text,
  onPress,
  ...pillProps
}) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Pill text={text} {...pillProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: SIZE.touchTarget, maxWidth: '100%' },
});
