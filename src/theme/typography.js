import { StyleSheet } from 'react-native';
import { TEXT_VARIANTS } from './textVariants.js';

const LATIN_FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const ARABIC_FONTS = {
  regular: 'Vazirmatn-Regular',
  semiBold: 'Vazirmatn-SemiBold',
  bold: 'Vazirmatn-Bold',
  extraBold: 'Vazirmatn-Bold',
};

const MIN_DISPLAY_SIZE = 34;

function createTextStyles({
  fonts,
  figures,
  leading,
  displayLeading,
  direction,
}) {
  const entries = Object.entries(TEXT_VARIANTS).map(
    ([name, { size, weight }]) => {
      const isDisplay = size >= MIN_DISPLAY_SIZE;
      const style = {
        fontFamily: fonts[weight],
        fontSize: size,
        lineHeight: Math.round(size * leading),
        // iOS clips a line that is lower than its font, so margins tighten it.
        marginVertical: isDisplay
          ? Math.round((size * (displayLeading - leading)) / 2)
          : undefined,
        fontVariant: isDisplay || name === 'amount' ? figures : undefined,
        writingDirection: direction,
      };
      return [name, style];
    },
  );
  return StyleSheet.create(Object.fromEntries(entries));
}

const LATIN_STYLES = createTextStyles({
  fonts: LATIN_FONTS,
  figures: ['tabular-nums'],
  leading: 1.36,
  displayLeading: 1.2,
  direction: 'ltr',
});

export const TEXT_STYLES = {
  en: LATIN_STYLES,
  tr: LATIN_STYLES,
  ar: createTextStyles({
    fonts: ARABIC_FONTS,
    leading: 1.6,
    displayLeading: 1.3,
    direction: 'rtl',
  }),
};
