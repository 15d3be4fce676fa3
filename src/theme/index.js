export { GRADIENTS, TINTS } from './colors.js';
export { PROOF_ICONS } from './icons.js';
export { createTiming } from './motion.js';
export { RADIUS, SHADOW, SIZE, SPACE } from './spacing.js';
export {
  ColorSchemeContext,
  createThemedStyles,
  useColors,
  useIsDark,
} from './themedStyles.js';
export { TEXT_VARIANTS } from './textVariants.js';
export { TEXT_STYLES } from './typography.js';
