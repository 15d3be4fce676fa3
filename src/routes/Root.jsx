import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Layer from '../components/Layer.jsx';
import ToastProvider from '../components/ToastProvider.jsx';
import CrashScreen from '../screens/failure/CrashScreen.jsx';
import LoadErrorScreen from '../screens/failure/LoadErrorScreen.jsx';
import { selectHasRecord, selectIsMorningShowing } from '../store/selectors.js';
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
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
