import { useState } from 'react';
import { createThemedStyles, RADIUS, SIZE, SPACE } from '../theme/index.js';
import AppTextInput from './AppTextInput.jsx';
import Row from './Row.jsx';

export default function InputBox({
  leading,
  trailing,
  hasError = false,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Row
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
    >
      {leading}
      <AppTextInput
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: { flex: 1, minHeight: SIZE.control - 2 },
}));
