import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Pill from '../../components/Pill.jsx';
import Row from '../../components/Row.jsx';
import { useLocale } from '../../hooks/useLocale.js';

const STATUS_COLORS = {
  unpaid: 'quiet',
  pending: 'pledge',
  donated: 'good',
  overLimit: 'quiet',
};

export default function SnoozeLine({ snooze, zone }) {
  const { t, formatInstant, formatMoney } = useLocale();
  const { billable, status } = snooze;
  return (
    <Row accessible isSpread>
      <View style={styles.texts}>
        <AppText>
          {t('receipt.snoozeAt', { time: formatInstant(snooze.at, zone) })}
        </AppText>
        <AppText variant="caption" color={STATUS_COLORS[status]}>
          {t(`receipt.status.${status}`)}
        </AppText>
      </View>
      <Row isWrapping style={styles.texts}>
        <Pill
          text={billable ? t('receipt.billable') : t('receipt.overLimit')}
          color={billable ? 'link' : 'quiet'}
        />
        <AppText
          variant="strong"
          color={billable ? 'text' : 'quiet'}
          style={!billable && styles.unbilled}
        >
          {formatMoney(snooze.amountMinor, snooze.currency)}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1 },
  unbilled: { textDecorationLine: 'line-through' },
});
