import { Fragment, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Divider from '../../components/Divider.jsx';
import Row from '../../components/Row.jsx';
import { findCharity } from '../../domain/charities.js';
import { groupItems } from '../../domain/collections.js';
import { resolveSnooze } from '../../domain/pledges.js';
import { getPledgedMinor } from '../../domain/totals.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectPaidDonations, selectRecord } from '../../store/selectors.js';
import { loadArchive } from '../../store/thunks/historyThunks.js';
import SnoozeLine from './SnoozeLine.jsx';

export default function SnoozesCard({ morning }) {
  const dispatch = useDispatch();
  const { t, formatMoney } = useLocale();
  const record = useSelector(selectRecord);
  const paidDonations = useSelector(selectPaidDonations);
  const snoozes = morning.snoozes.map(snooze =>
    resolveSnooze(snooze, record.balances, paidDonations),
  );

  // Only its donation knows which charity a moved pledge went to.
  const hasDonated = snoozes.some(snooze => snooze.status === 'donated');
  useEffect(() => {
    if (hasDonated) {
      dispatch(loadArchive('donations'));
    }
  }, [hasDonated, dispatch]);

  function renderGroup(group) {
    const charity = findCharity(record, group[0].charityId);
    return (
      <Fragment key={group[0].id}>
        <AppText variant="detail" color="quiet">
          {charity
            ? t('receipt.forCharity', { charity: charity.name })
            : t('receipt.noCharity')}
        </AppText>
        {group.map(snooze => (
          <SnoozeLine key={snooze.id} snooze={snooze} zone={morning.zone} />
        ))}
      </Fragment>
    );
  }

  return (
    <Card>
      {snoozes.length === 0 && (
        <AppText color="quiet">{t('receipt.noSnoozes')}</AppText>
      )}
      {groupItems(snoozes, snooze => snooze.charityId).map(renderGroup)}
      <Divider />
      <Row accessible isSpread>
        <AppText variant="strong">{t('receipt.total')}</AppText>
        <AppText variant="amount">
          {formatMoney(getPledgedMinor(morning), morning.currency)}
        </AppText>
      </Row>
    </Card>
  );
}
