import { StyleSheet } from 'react-native';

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

// `maxScale` limits the system's text size for type that is already large.
export const TEXT_VARIANTS = {
  axis: { size: 11, weight: 'regular', maxScale: 1.1 },
  tab: { size: 11, weight: 'semiBold', maxScale: 1.1 },
  monogram: { size: 14, weight: 'semiBold', maxScale: 1.3 },
  caption: { size: 12, weight: 'regular' },
  pill: { size: 12, weight: 'semiBold' },
  detail: { size: 13, weight: 'regular' },
  label: { size: 13, weight: 'semiBold' },
  body: { size: 15, weight: 'regular' },
  strong: { size: 15, weight: 'semiBold' },
  heading: { size: 17, weight: 'bold' },
  amount: { size: 20, weight: 'bold' },
  title: { size: 24, weight: 'extraBold', maxScale: 1.5 },
  time: { size: 34, weight: 'bold', maxScale: 1.2 },
  wheel: { size: 38, weight: 'regular', maxScale: 1.2 },
  display: { size: 38, weight: 'extraBold', maxScale: 1.2 },
  hero: { size: 52, weight: 'extraBold', maxScale: 1 },
  clock: { size: 92, weight: 'extraBold', maxScale: 1 },
};

const MIN_DISPLAY_SIZE = 34;

function createTextStyles({ fonts, leading, displayLeading, direction }) {
  const entries = Object.entries(TEXT_VARIANTS).map(([name, variant]) => {
    const isDisplay = variant.size >= MIN_DISPLAY_SIZE;
    const style = {
      fontFamily: fonts[variant.weight],
      fontSize: variant.size,
      lineHeight: Math.round(
        variant.size * (isDisplay ? displayLeading : leading),
      ),
      fontVariant:
        isDisplay || name === 'amount' ? ['tabular-nums'] : undefined,
      writingDirection: direction,
    };
    return [name, style];
  });
  return StyleSheet.create(Object.fromEntries(entries));
}

const LATIN_STYLES = createTextStyles({
  fonts: LATIN_FONTS,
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
