import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import CharityRow from '../../components/CharityRow.jsx';
import ListCard from '../../components/ListCard.jsx';
import PillButton from '../../components/PillButton.jsx';
import Row from '../../components/Row.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { selectCharity } from '../../store/selectors.js';

export default function PaidDonationCard({ donation }) {
  const { t, formatDate, formatMoney } = useLocale();
  const { clipboard } = useServices();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const charity = useSelector(state =>
    selectCharity(state, donation.charityId),
  );
  const { receiptRef: reference, receiptUrl } = donation;

  function copyReference() {
    clipboard.copyText(reference);
    showToast(t('account.copied'));
  }

  return (
    <ListCard>
      <CharityRow
        charity={charity}
        subtitle={formatDate(donation.localDate, 'fullDate')}
        trailing={
          <AppText variant="heading" color="good">
            {formatMoney(donation.amountMinor, donation.currency)}
          </AppText>
        }
      />
      {Boolean(reference) && (
        <Row isSpread>
          <AppText selectable variant="detail" language="en">
            {reference}
          </AppText>
          <Row>
            <PillButton
              icon="content-copy"
              text={t('account.copy')}
              label={t('account.copyReference', { reference })}
              onPress={copyReference}
            />
            {receiptUrl && (
              <PillButton
                icon="open-in-new"
                text={t('account.verify')}
                label={t('account.verifyReference', { reference })}
                onPress={() => openUrl(receiptUrl)}
              />
            )}
          </Row>
        </Row>
      )}
    </ListCard>
  );
}
