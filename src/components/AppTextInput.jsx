import { StyleSheet, TextInput } from 'react-native';
import { useLocale } from '../hooks/useLocale.js';
import { TEXT_STYLES, TEXT_VARIANTS, useColors } from '../theme/index.js';

export default function AppTextInput({
  label,
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...inputProps
}) {
  const colors = useColors();
  const { language, isRightToLeft } = useLocale();
  // A line height would push a single-line input's text off centre on iOS.
  const { lineHeight, marginVertical, ...font } =
    TEXT_STYLES[language][variant];
  // Unlike Text, an input does not mirror `textAlign`.
  const startEdge = isRightToLeft ? 'right' : 'left';
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      enterKeyHint="done"
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      placeholderTextColor={colors.quiet}
      style={[
        styles.input,
        font,
        { color: colors[color], textAlign: isCentered ? 'center' : startEdge },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
