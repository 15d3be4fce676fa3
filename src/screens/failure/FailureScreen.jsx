import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/Screen.jsx';
import TitleBar from '../../components/TitleBar.jsx';
import { useLocale } from '../../hooks/useLocale.js';

export default function FailureScreen({ reason, onRetry, children }) {
  const { t } = useLocale();
  return (
    <Screen header={<TitleBar title={t('common.appName')} />}>
      <EmptyState
        icon="alert-circle-outline"
        title={t(`failure.${reason}.title`)}
        body={t(`failure.${reason}.body`)}
      >
        {children}
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
