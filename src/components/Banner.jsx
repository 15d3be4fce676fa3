import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../theme/index.js';
import Gradient from './Gradient.jsx';

export default function Banner({
  gradient = 'ocean',
  isCentered = false,
  style,
  children,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.banner, isCentered && styles.centered, style]}>
      <Gradient name={gradient} />
      <View style={styles.ring} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    gap: SPACE.xs,
    padding: SPACE.xl,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.onDawn,
    overflow: 'hidden',
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    top: -48,
    end: -44,
    width: 172,
    height: 172,
    borderRadius: RADIUS.round,
    borderWidth: 22,
    borderColor: colors.gradientGlow,
  },
}));
