import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { ToastContext } from '../hooks/useToast.js';
import { createThemedStyles, RADIUS, SPACE } from '../theme/index.js';
import AppText from './AppText.jsx';

const TOAST_DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 88;

export default function ToastProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const showToast = useCallback(text => setToast({ text }), []);
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          role="status"
          style={[styles.toast, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}
        >
          <AppText variant="label" color="page" isCentered>
            {toast.text}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    start: SPACE.lg,
    end: SPACE.lg,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
