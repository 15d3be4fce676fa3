import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import AmountField from '../../components/AmountField.jsx';
import CharityRow from '../../components/CharityRow.jsx';
import ListCard from '../../components/ListCard.jsx';
import ListRow from '../../components/ListRow.jsx';
import { parseAmount, PLEDGE_RANGE, stepPledge } from '../../domain/amount.js';
import { countCoveredSnoozes } from '../../domain/pledges.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectCharity, selectSettings } from '../../store/selectors.js';
import StepButton from './StepButton.jsx';

function PledgeField({ currency }) {
  const { t, formatAmount, formatMoney } = useLocale();
  const { monthlyLimitMinor } = useSelector(selectSettings);
  const { minor } = parseAmount(useWatch({ name: 'pledge' }), PLEDGE_RANGE);

  function describePledge() {
    if (minor === undefined) {
      return t('editor.pledgeRange', {
        min: formatMoney(PLEDGE_RANGE.min, currency),
        max: formatMoney(PLEDGE_RANGE.max, currency),
      });
    }
    const amount = formatMoney(minor, currency);
    const count = countCoveredSnoozes(monthlyLimitMinor, minor);
    return count > 0
      ? t('editor.pledgeEcho', { amount, count })
      : t('editor.pledgeOverLimit', { amount });
  }

  const stepText = (text, direction) =>
    formatAmount(stepPledge(text, direction));
  return (
    <AmountField
      name="pledge"
      label={t('editor.pledge.label')}
      hint={describePledge()}
      range={PLEDGE_RANGE}
      currency={currency}
      isCentered
      before={<StepButton name="pledge" direction={-1} stepText={stepText} />}
      after={<StepButton name="pledge" direction={1} stepText={stepText} />}
    />
  );
}

function CharityField() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const selectedId = useWatch({ name: 'charityId' });
  const charity = useSelector(state => selectCharity(state, selectedId));
  const openPicker = () =>
    navigation.navigate('CharityPicker', { purpose: 'alarm', selectedId });

  return charity ? (
    <CharityRow charity={charity} onPress={openPicker} />
  ) : (
    <ListRow
      icon="hand-heart-outline"
      title={t('charities.choose')}
      subtitle={t('editor.noCharityHint')}
      onPress={openPicker}
    />
  );
}

export default function PledgeCard({ currency }) {
  return (
    <ListCard>
      <PledgeField currency={currency} />
      <CharityField />
    </ListCard>
  );
}
