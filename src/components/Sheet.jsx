import { useEffect, useEffectEvent } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useLocale } from '../hooks/useLocale.js';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { selectIsMorningShowing } from '../store/selectors.js';
import { createThemedStyles, RADIUS, SPACE } from '../theme/index.js';
import AppText from './AppText.jsx';
import Button from './Button.jsx';

/** A bottom sheet that is open for as long as it is mounted. */
export default function Sheet({ title, body, closeLabel, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  const isMotionReduced = useReducedMotion();
  const isMorningShowing = useSelector(selectIsMorningShowing);

  // A native modal would cover a ringing alarm, and later its receipt.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (isMorningShowing) {
      closeSheet();
    }
  }, [isMorningShowing]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.outside}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACE.sm }]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="amount">
              {title}
            </AppText>
            {body && (
              <AppText color="quiet" style={styles.body}>
                {body}
              </AppText>
            )}
            {children}
          </ScrollView>
          <Button
            variant="text"
            label={closeLabel ?? t('exit.cancel')}
            onPress={onClose}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: SPACE.xxl },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { gap: SPACE.sm, padding: SPACE.xl, paddingBottom: SPACE.sm },
  body: { marginBottom: SPACE.sm },
}));
