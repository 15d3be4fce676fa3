import { useSelector } from 'react-redux';
import ListCard from '../../components/ListCard.jsx';
import { groupItems } from '../../domain/collections.js';
import { selectSettings, selectUnpaidTotals } from '../../store/selectors.js';
import UnassignedRow from './UnassignedRow.jsx';
import UnpaidBanner from './UnpaidBanner.jsx';

export default function UnpaidSection({ isShownWhenZero }) {
  const { currency } = useSelector(selectSettings);
  const allTotals = useSelector(selectUnpaidTotals);
  if (allTotals.length === 0) {
    return isShownWhenZero && <UnpaidBanner currency={currency} totals={[]} />;
  }

  const unassignedTotals = allTotals.filter(total => !total.isPayable);
  return (
    <>
      {groupItems(allTotals, total => total.currency).map(totals => (
        <UnpaidBanner
          key={totals[0].currency}
          currency={totals[0].currency}
          totals={totals}
        />
      ))}
      {unassignedTotals.length > 0 && (
        <ListCard>
          {unassignedTotals.map(total => (
            <UnassignedRow key={total.balanceIds[0]} total={total} />
          ))}
        </ListCard>
      )}
    </>
  );
}
