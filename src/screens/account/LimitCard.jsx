import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import Row from '../../components/Row.jsx';
import { useClock } from '../../hooks/useClock.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMonthSummaries } from '../../hooks/useMonthSummaries.js';

export default function LimitCard() {
  const { t, formatDate, formatMoney } = useLocale();
  const { today } = useClock();
  const title = t('account.monthLimit', { month: formatDate(today, 'month') });
  return useMonthSummaries().map(({ currency, billedMinor, limitMinor }) => (
    <Card key={currency}>
      <Row accessible isSpread>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="strong">
          {formatMoney(billedMinor, currency)}{' '}
          <AppText variant="detail" color="quiet">
            {t('account.ofLimit', { limit: formatMoney(limitMinor, currency) })}
          </AppText>
        </AppText>
      </Row>
      <ProgressBar label={title} value={billedMinor} max={limitMinor} />
    </Card>
  ));
}
