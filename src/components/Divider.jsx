import { View } from 'react-native';
import { createThemedStyles } from '../theme/index.js';

export default function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.line },
}));
