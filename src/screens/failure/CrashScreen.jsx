import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { selectIsMorningShowing } from '../../store/selectors.js';
import { stopActiveRing } from '../../store/thunks/triggerThunks.js';
import FailureScreen from './FailureScreen.jsx';

export default function CrashScreen({ resetErrorBoundary }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const isMorningShowing = useSelector(selectIsMorningShowing);
  return (
    <FailureScreen reason="crash" onRetry={() => resetErrorBoundary()}>
      {isMorningShowing && (
        <Button
          variant="dawn"
          label={t('failure.stopAlarm')}
          onPress={() => dispatch(stopActiveRing())}
        />
      )}
    </FailureScreen>
  );
}
