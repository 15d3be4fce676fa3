import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../theme/index.js';

/** The base of every control: named, tall enough for a thumb, visibly pressed. */
export default function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}) {
  if (!label) {
    throw new TypeError('Touchable requires a non-empty "label" prop.');
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
