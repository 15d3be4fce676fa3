import Callout from '../../components/Callout.jsx';
import { useDevicePermission } from '../../hooks/useDevicePermission.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useServices } from '../../hooks/useServices.js';

/** Asks for a proof's permission when the proof is chosen, not in the morning. */
export default function PermissionWarning({ device }) {
  const { t } = useLocale();
  const { readiness } = useServices();
  const permission = useDevicePermission(device);
  return (
    permission === 'denied' && (
      <Callout
        icon="alert-circle-outline"
        color="pledge"
        title={t(`proof.unavailable.${device}Denied.title`)}
        body={t(`proof.unavailable.${device}Denied.body`)}
        action={{
          label: t('common.openSettings'),
          onPress: () => readiness.openAppSettings(),
        }}
      />
    )
  );
}
