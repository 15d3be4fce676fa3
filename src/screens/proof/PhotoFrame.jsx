import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme/index.js';

export default function PhotoFrame({ children }) {
  const styles = useStyles();
  return <View style={styles.frame}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.night,
    overflow: 'hidden',
  },
}));
