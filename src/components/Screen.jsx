import { useDeferredValue } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedFieldScroll } from '../hooks/useFocusedFieldScroll.js';
import { createThemedStyles, SPACE } from '../theme/index.js';

function ScrollBody({ style, children }) {
  const scrollProps = useFocusedFieldScroll();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={style}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}

/** `hasList` is for children that scroll by themselves. */
export default function Screen({ header, footer, hasList = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, SPACE.lg);
  const paddingBottom = footer ? SPACE.lg : bottomInset + SPACE.xl;
  // The frame mounts first, so a screen starts to open without waiting for its body.
  const body = useDeferredValue(true, false) ? children : null;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header && <View style={{ paddingTop: insets.top }}>{header}</View>}
      {hasList ? (
        body
      ) : (
        <ScrollBody style={[styles.content, { paddingBottom }]}>
          {body}
        </ScrollBody>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg },
  footer: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
