import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../theme/index.js';

export default function ProgressBar({ label, value, max }) {
  const styles = useStyles();
  const percent = Math.min(100, Math.round((100 * value) / max));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { borderRadius: RADIUS.round, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.bar },
}));
