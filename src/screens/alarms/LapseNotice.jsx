import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import Callout from '../../components/Callout.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { formatAlarmName } from '../../i18n/ringText.js';
import { selectAlarms, selectSettings } from '../../store/selectors.js';
import { changeSettings } from '../../store/thunks/settingsThunks.js';

export default function LapseNotice() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, joinList } = locale;
  const { hasLapseNotice } = useSelector(selectSettings);
  const alarms = useSelector(selectAlarms);
  if (!hasLapseNotice) {
    return null;
  }

  const pausedNames = joinList(
    alarms
      .filter(alarm => alarm.isPaused)
      .map(alarm => formatAlarmName(alarm, locale)),
  );
  const sentences = [
    pausedNames && t('alarms.lapsePaused', { alarms: pausedNames }),
    t('alarms.lapseBody'),
  ];
  return (
    <Callout
      icon="pause-circle-outline"
      color="pledge"
      title={t('alarms.lapseTitle')}
      body={sentences.join(' ').trim()}
      action={{
        label: t('alarms.resubscribe'),
        onPress: () => navigation.navigate('Subscription'),
      }}
      onDismiss={() => dispatch(changeSettings({ hasLapseNotice: false }))}
    />
  );
}
