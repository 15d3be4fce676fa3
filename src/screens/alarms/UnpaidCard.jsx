import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import Row from '../../components/Row.jsx';
import Touchable from '../../components/Touchable.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useMonthSummaries } from '../../hooks/useMonthSummaries.js';

function CurrencyCard({ summary }) {
  const navigation = useNavigation();
  const { t, formatMoney, joinList } = useLocale();
  const { currency, billedMinor, limitMinor, earlierUnpaidMinor } = summary;
  const title = t('alarms.unpaidThisMonth');
  const total = formatMoney(summary.unpaidMinor, currency);
  const progress = t('alarms.limitProgress', {
    billed: formatMoney(billedMinor, currency),
    limit: formatMoney(limitMinor, currency),
  });
  const earlier =
    earlierUnpaidMinor > 0 &&
    t('alarms.earlierUnpaid', {
      amount: formatMoney(earlierUnpaidMinor, currency),
    });

  return (
    <Touchable
      label={joinList([title, total, progress, earlier])}
      onPress={() => navigation.navigate('Account')}
    >
      <Card>
        <Row isSpread>
          <View style={styles.texts}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="detail" color="quiet">
              {progress}
            </AppText>
          </View>
          <AppText variant="amount">{total}</AppText>
        </Row>
        <ProgressBar label={progress} value={billedMinor} max={limitMinor} />
        {earlier && (
          <AppText variant="label" color="pledge">
            {earlier}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

export default function UnpaidCard({ isShownWhenZero }) {
  return useMonthSummaries()
    .filter(
      summary =>
        isShownWhenZero || summary.unpaidMinor + summary.earlierUnpaidMinor > 0,
    )
    .map(summary => <CurrencyCard key={summary.currency} summary={summary} />);
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
