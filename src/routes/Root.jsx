import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Layer from '../components/Layer.jsx';
import TapBlocker from '../components/TapBlocker.jsx';
import ToastProvider from '../components/ToastProvider.jsx';
import CrashScreen from '../screens/failure/CrashScreen.jsx';
import LoadErrorScreen from '../screens/failure/LoadErrorScreen.jsx';
import {
  selectActiveMorning,
  selectHasRecord,
  selectIsMorningShowing,
} from '../store/selectors.js';
import { createThemedStyles } from '../theme/index.js';
import MorningRoutes from './MorningRoutes.jsx';
import StackRoutes from './StackRoutes.jsx';

/**
 * A morning is derived from stored state and covers the navigator. Nothing can
 * navigate away from it, and a half-edited form is still there afterwards.
 */
export default function Root() {
  const styles = useStyles();
  const hasRecord = useSelector(selectHasRecord);
  const isMorningShowing = useSelector(selectIsMorningShowing);
  const morningScreenKey = useSelector(state => {
    const morning = selectActiveMorning(state);
    return `${morning?.id} ${morning?.phase} ${morning?.proofType}`;
  });

  // A launch into a ring renders nothing else until the ring is answered.
  const [isStackMounted, setIsStackMounted] = useState(false);
  if (hasRecord && !isMorningShowing && !isStackMounted) {
    setIsStackMounted(true);
  }

  return (
    <View style={styles.root}>
      <Layer isCovered={isMorningShowing}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <ToastProvider>
            {isStackMounted ? <StackRoutes /> : <LoadErrorScreen />}
          </ToastProvider>
        </ErrorBoundary>
      </Layer>
      {isMorningShowing && (
        <Layer>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <MorningRoutes />
          </ErrorBoundary>
        </Layer>
      )}
      <TapBlocker key={morningScreenKey} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
