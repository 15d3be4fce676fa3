import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useLocale } from '../hooks/useLocale.js';
import { RADIUS, SPACE, TINTS, useColors } from '../theme/index.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';
import Row from './Row.jsx';
import Touchable from './Touchable.jsx';

/** A tinted message. `action` is an optional `{label, onPress}`. */
export default function Callout({
  icon,
  color = 'link',
  title,
  body,
  action,
  onDismiss,
}) {
  const colors = useColors();
  const { t } = useLocale();
  useAnnouncement(title);
  return (
    <Row
      gap="md"
      style={[styles.callout, { backgroundColor: colors[TINTS[color]] }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        {title && (
          <AppText variant="strong" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="detail" color={color}>
          {body}
        </AppText>
        {action && (
          <Touchable {...action} style={styles.action}>
            <AppText variant="strong" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color={color}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {
    alignItems: 'flex-start',
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginBottom: -SPACE.md,
    paddingEnd: SPACE.lg,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { margin: -SPACE.md },
});
