import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';

export default function ProofUnavailable({
  reason,
  hasSettingsLink,
  onRetry,
  onFallback,
}) {
  const { t } = useLocale();
  const { readiness } = useServices();
  return (
    <EmptyState
      icon={reason.startsWith('motion') ? 'walk' : 'camera-off-outline'}
      title={t(`proof.unavailable.${reason}.title`)}
      body={t(`proof.unavailable.${reason}.body`)}
    >
      {onFallback && (
        <Button label={t('proof.useMaths')} onPress={() => onFallback()} />
      )}
      {hasSettingsLink && (
        <Button
          variant="tinted"
          label={t('common.openSettings')}
          onPress={() => readiness.openAppSettings()}
        />
      )}
      {onRetry && (
        <Button variant="tinted" label={t('common.retry')} onPress={onRetry} />
      )}
    </EmptyState>
  );
}
