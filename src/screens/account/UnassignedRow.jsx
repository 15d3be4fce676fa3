import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import ListRow from '../../components/ListRow.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { selectCharity } from '../../store/selectors.js';

/** Pledges that have no charity, or one that can no longer be paid. */
export default function UnassignedRow({
  total: { charityId, currency, amountMinor },
}) {
  const navigation = useNavigation();
  const { t, formatMoney } = useLocale();
  const charity = useSelector(state => selectCharity(state, charityId));
  const amount = formatMoney(amountMinor, currency);
  return (
    <ListRow
      icon="hand-heart-outline"
      iconColor="pledge"
      title={t('charities.choose')}
      subtitle={
        charity
          ? t('account.unpayableCharity', { amount, charity: charity.name })
          : t('account.unassigned', { amount })
      }
      onPress={() =>
        navigation.navigate('CharityPicker', {
          purpose: 'pledges',
          source: { charityId, currency },
        })
      }
    />
  );
}
