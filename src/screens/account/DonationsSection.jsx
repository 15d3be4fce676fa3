import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ArchiveWarning from '../../components/ArchiveWarning.jsx';
import Button from '../../components/Button.jsx';
import ListCard from '../../components/ListCard.jsx';
import ListRow from '../../components/ListRow.jsx';
import SectionTitle from '../../components/SectionTitle.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { sumByCurrency } from '../../domain/totals.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectArchive, selectPaidDonations } from '../../store/selectors.js';
import { loadArchive } from '../../store/thunks/historyThunks.js';
import PaidDonationCard from './PaidDonationCard.jsx';

const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 12;

export default function DonationsSection() {
  const dispatch = useDispatch();
  const { t, formatTotals, joinList } = useLocale();
  const donations = useSelector(selectPaidDonations);
  const { status } = useSelector(state => selectArchive(state, 'donations'));
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const hasDonations = donations.length > 0;

  useEffect(() => {
    dispatch(loadArchive('donations'));
  }, [dispatch]);

  const amount = joinList(formatTotals(sumByCurrency(donations)));
  return (
    <>
      <SectionTitle
        title={t('account.donationsMade')}
        detail={
          status === 'ready' &&
          hasDonations &&
          t('account.givenSoFar', { amount })
        }
      />
      <ArchiveWarning
        archiveName="donations"
        onRetry={() => dispatch(loadArchive('donations'))}
      />
      {donations.slice(0, shownCount).map(donation => (
        <PaidDonationCard key={donation.id} donation={donation} />
      ))}
      {donations.length > shownCount && (
        <Button
          variant="text"
          label={t('account.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {status === 'loading' && <Skeleton rowCount={1} />}
      {status === 'ready' && !hasDonations && (
        <ListCard>
          <ListRow
            icon="receipt-text-outline"
            iconColor="quiet"
            title={t('account.noDonations')}
            subtitle={t('account.noDonationsHint')}
          />
        </ListCard>
      )}
    </>
  );
}
