import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import Sheet from '../../components/Sheet.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { selectBlockingCheck, selectSettings } from '../../store/selectors.js';
import {
  markNotificationsRequested,
  requestNotifications,
} from '../../store/thunks/readinessThunks.js';

/** Gives the reason for the system's prompt, once, after the first Save. */
export default function PermissionSheet() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const { t } = useLocale();
  const { hasRequestedNotifications } = useSelector(selectSettings);
  const isNeeded = useSelector(selectBlockingCheck)?.id === 'notifications';
  if (!isFocused || !isNeeded || hasRequestedNotifications) {
    return null;
  }
  return (
    <Sheet
      title={t('readiness.permissionTitle')}
      body={t('readiness.permissionBody')}
      closeLabel={t('readiness.notNow')}
      onClose={() => dispatch(markNotificationsRequested())}
    >
      <Button
        label={t('readiness.allow')}
        onPress={() => dispatch(requestNotifications())}
      />
    </Sheet>
  );
}
