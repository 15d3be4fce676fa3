import Callout from '../../components/Callout.jsx';
import { useLocale } from '../../hooks/useLocale.js';

export default function SearchProblem({ status, onRetry }) {
  const { t } = useLocale();
  const calloutProps = {
    offline: { icon: 'wifi-off', color: 'pledge' },
    failed: {
      icon: 'alert-circle-outline',
      color: 'danger',
      action: { label: t('common.retry'), onPress: onRetry },
    },
  }[status];
  return calloutProps ? (
    <Callout
      {...calloutProps}
      title={t(`charities.${status}.title`)}
      body={t(`charities.${status}.body`)}
    />
  ) : null;
}
