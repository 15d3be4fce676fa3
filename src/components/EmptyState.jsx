import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../theme/index.js';
import AppText from './AppText.jsx';
import Gradient from './Gradient.jsx';
import Icon from './Icon.jsx';
import Mark from './Mark.jsx';

/** Shows the app's mark unless given an `icon`. `children` are its buttons. */
export default function EmptyState({ icon, title, body, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Gradient name="ocean" isVertical />
          {icon ? (
            <Icon name={icon} size={48} color="dawn" />
          ) : (
            <Mark size={96} />
          )}
        </View>
      </View>
      <AppText role="heading" variant="amount" isCentered>
        {title}
      </AppText>
      <AppText color="quiet" isCentered>
        {body}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  halo: {
    marginBottom: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.linkTint,
  },
  disc: { padding: 28, borderRadius: RADIUS.round, overflow: 'hidden' },
  actions: {
    minWidth: 196,
    maxWidth: '100%',
    gap: SPACE.sm,
    marginTop: SPACE.md,
  },
}));
