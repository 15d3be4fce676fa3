import { Text } from 'react-native';
import { useLocale } from '../hooks/useLocale.js';
import { TEXT_STYLES, TEXT_VARIANTS, useColors } from '../theme/index.js';

/** `language` is for text that is not in the app's current language. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  language,
  style,
  ...textProps
}) {
  const colors = useColors();
  const locale = useLocale();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        TEXT_STYLES[language ?? locale.language][variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
