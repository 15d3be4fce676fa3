import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useLocale } from '../hooks/useLocale.js';
import { useColors } from '../theme/index.js';

const MIRRORED_NAMES = {
  'arrow-left': 'arrow-right',
  'chevron-left': 'chevron-right',
  'chevron-right': 'chevron-left',
};

export default function Icon({ name, size = 22, color = 'link' }) {
  const colors = useColors();
  const { isRightToLeft } = useLocale();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={(isRightToLeft && MIRRORED_NAMES[name]) || name}
      size={size}
      color={colors[color]}
    />
  );
}
