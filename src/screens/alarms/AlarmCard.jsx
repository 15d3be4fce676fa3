import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import ListCard from '../../components/ListCard.jsx';
import Pill from '../../components/Pill.jsx';
import PillButton from '../../components/PillButton.jsx';
import Row from '../../components/Row.jsx';
import TimeText from '../../components/TimeText.jsx';
import Toggle from '../../components/Toggle.jsx';
import Touchable from '../../components/Touchable.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { PROOF_ICONS, SIZE, SPACE } from '../../theme/index.js';

function listPills(alarm, { t, formatMoney }) {
  const proofType = alarm.effectiveProofType;
  const amount = formatMoney(alarm.pledgeMinor, alarm.currency);
  return [
    { icon: 'heart', color: 'pledge', text: t('alarms.pledge', { amount }) },
    proofType !== 'none' && {
      icon: PROOF_ICONS[proofType],
      color: 'link',
      text:
        proofType === 'steps'
          ? t('proof.target.steps', { count: alarm.stepTarget })
          : t(`proof.type.${proofType}`),
    },
    alarm.isPaused && { icon: 'pause', text: t('alarms.paused') },
  ].filter(Boolean);
}

export default function AlarmCard({
  alarm,
  today,
  isSkipping,
  isSwiping,
  onEdit,
  onDelete,
  onSwitch,
}) {
  const locale = useLocale();
  const { t, formatRelativeDay, joinDetails, joinList } = locale;
  const isOn = alarm.enabled && !alarm.isPaused;
  const time = locale.formatTime(alarm);
  const details = joinDetails([
    alarm.label,
    locale.formatWeekdays(alarm.weekdays),
  ]);
  const pills = listPills(alarm, locale);

  return (
    <ListCard>
      <View>
        <Touchable
          label={joinList([time, details, ...pills.map(pill => pill.text)])}
          accessibilityActions={[{ name: 'delete', label: t('alarms.delete') }]}
          onAccessibilityAction={onDelete}
          disabled={isSwiping}
          onPress={onEdit}
          style={styles.summary}
        >
          <View style={styles.besideToggle}>
            <TimeText
              time={alarm}
              variant="time"
              color={isOn ? 'text' : 'quiet'}
            />
            <AppText variant="detail" color="quiet">
              {details}
            </AppText>
          </View>
          <Row isWrapping>
            {pills.map(pill => (
              <Pill
                key={pill.icon}
                {...pill}
                color={isOn ? pill.color : 'quiet'}
              />
            ))}
          </Row>
        </Touchable>
        <View style={styles.toggle}>
          <Toggle
            label={t('alarms.switch', { time })}
            value={isOn}
            onChange={onSwitch}
          />
        </View>
      </View>
      {isOn && isSkipping && (
        <Row isSpread>
          <AppText variant="label" color="pledge">
            {t('alarms.skipping', {
              day: formatRelativeDay(alarm.skippedDate, today),
            })}
          </AppText>
          <PillButton
            text={t('alarms.undoSkip')}
            onPress={() => onSwitch(true)}
          />
        </Row>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm, paddingVertical: SPACE.md },
  besideToggle: { marginEnd: SIZE.row },
  toggle: { position: 'absolute', top: SPACE.xl, end: 0 },
});
