import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Row from '../../components/Row.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { selectCharity } from '../../store/selectors.js';

/** `item` is an unpaid total or a donation. */
export default function CharityAmount({ item, color }) {
  const { t, formatMoney } = useLocale();
  const charity = useSelector(state => selectCharity(state, item.charityId));
  return (
    <Row accessible isSpread gap="md" style={styles.row}>
      <AppText color={color} style={styles.name}>
        {item.isPayable === false
          ? t('account.waitingForCharity')
          : charity.name}
      </AppText>
      <AppText variant="strong" color={color}>
        {formatMoney(item.amountMinor, item.currency)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
