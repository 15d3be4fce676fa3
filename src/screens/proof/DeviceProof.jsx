import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Touchable from '../../components/Touchable.jsx';
import { SUBSTITUTE_MATHS } from '../../domain/proofs.js';
import { useLocale } from '../../hooks/useLocale.js';
import DeviceGate from './DeviceGate.jsx';

/** The frame of a proof that needs a device. It always offers a way out. */
export default function DeviceProof({ device, badge, onFallback, children }) {
  const { t } = useLocale();
  const substituteButton = onFallback && (
    <Touchable
      label={t('proof.cannotDoThis')}
      accessibilityHint={t('proof.cannotDoThisHint')}
      onPress={() => onFallback(SUBSTITUTE_MATHS)}
    >
      <AppText variant="strong" color="link" isCentered>
        {t('proof.cannotDoThis')}
      </AppText>
      <AppText variant="caption" color="quiet" isCentered>
        {t('proof.cannotDoThisHint')}
      </AppText>
    </Touchable>
  );
  return (
    <>
      <View style={styles.badge}>{badge}</View>
      <DeviceGate device={device} onFallback={onFallback}>
        {reportError => (
          <>
            {children(reportError)}
            {substituteButton}
          </>
        )}
      </DeviceGate>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
});
