import { useSelector } from 'react-redux';
import AffiliationNotice from '../../components/AffiliationNotice.jsx';
import Footnote from '../../components/Footnote.jsx';
import Screen from '../../components/Screen.jsx';
import TabHeader from '../../components/TabHeader.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { selectCheckouts } from '../../store/selectors.js';
import CheckoutCard from './CheckoutCard.jsx';
import CheckoutNotice from './CheckoutNotice.jsx';
import DonationsSection from './DonationsSection.jsx';
import LimitCard from './LimitCard.jsx';
import SettingsSection from './SettingsSection.jsx';
import UnpaidSection from './UnpaidSection.jsx';
import { useCheckoutPolling } from './useCheckoutPolling.js';

export default function AccountScreen() {
  const { t } = useLocale();
  const checkouts = useSelector(selectCheckouts);
  useCheckoutPolling(checkouts.length);
  return (
    <Screen header={<TabHeader title={t('tabs.Account')} />}>
      <CheckoutNotice />
      {checkouts.map(checkout => (
        <CheckoutCard key={checkout.id} checkout={checkout} />
      ))}
      <UnpaidSection isShownWhenZero={checkouts.length === 0} />
      <Footnote icon="lock-outline" text={t('account.paymentNote')} />
      <LimitCard />
      <DonationsSection />
      <SettingsSection />
      <AffiliationNotice />
    </Screen>
  );
}
