import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { SPACE } from '../../theme/index.js';
import DeviceProof from './DeviceProof.jsx';
import StepRing from './StepRing.jsx';
import { useStepCount } from './useStepCount.js';

function StepCounter(counterOptions) {
  const { t } = useLocale();
  const stepCount = useStepCount(counterOptions);
  return (
    <View style={styles.counter}>
      <StepRing stepCount={stepCount} target={counterOptions.target} />
      <AppText variant="amount" isCentered style={styles.title}>
        {stepCount === 0 ? t('steps.start') : t('steps.keepWalking')}
      </AppText>
      <AppText variant="detail" color="quiet" isCentered>
        {stepCount === 0 ? t('steps.startHint') : t('steps.privacy')}
      </AppText>
    </View>
  );
}

export default function StepsProof({
  proof,
  progress,
  badge,
  onProgress,
  onFallback,
}) {
  return (
    <DeviceProof device="motion" badge={badge} onFallback={onFallback}>
      {reportError => (
        <StepCounter
          target={proof.stepTarget}
          initialCount={progress}
          onProgress={onProgress}
          onError={reportError}
        />
      )}
    </DeviceProof>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  title: { marginTop: SPACE.xl },
});
