import { View } from 'react-native';
import { createThemedStyles, RADIUS, SHADOW, SPACE } from '../theme/index.js';

export default function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
}));
