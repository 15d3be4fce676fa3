import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import ListRow from '../../components/ListRow.jsx';
import Pill from '../../components/Pill.jsx';
import PillButton from '../../components/PillButton.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { fixCheck } from '../../store/thunks/readinessThunks.js';

const CHECK_ICONS = {
  notifications: 'bell-outline',
  exactAlarms: 'clock-check-outline',
  fullScreen: 'cellphone-lock',
  battery: 'battery-heart-outline',
  alarmVolume: 'volume-high',
  silentSwitch: 'bell-off-outline',
  scheduler: 'calendar-clock-outline',
};

export default function CheckRow({ check }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useLocale();
  const icon = CHECK_ICONS[check.id];
  const title = t(`readiness.check.${check.id}.title`);
  if (check.status === 'ok') {
    const pill = <Pill icon="check" color="good" text={t('readiness.ok')} />;
    return <ListRow icon={icon} title={title} trailing={pill} />;
  }

  // No settings page holds the silent switch, but bedside mode rings through it.
  const applyFix = () =>
    check.id === 'silentSwitch'
      ? navigation.navigate('Bedside')
      : dispatch(fixCheck(check.id));
  const color = check.isBlocking ? 'danger' : 'pledge';
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={title}
      subtitle={t(`readiness.check.${check.id}.problem`)}
      trailing={
        <PillButton
          icon="wrench-outline"
          color={color}
          text={t('readiness.fix')}
          label={t('readiness.fixCheck', { check: title })}
          onPress={applyFix}
        />
      }
    />
  );
}
