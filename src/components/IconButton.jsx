import { StyleSheet } from 'react-native';
import { SIZE } from '../theme/index.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

export default function IconButton({
  icon,
  color = 'text',
  disabled,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE.touchTarget, alignItems: 'center' },
  disabled: { opacity: 0.3 },
});
