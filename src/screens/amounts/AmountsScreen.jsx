import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';
import Button from '../../components/Button.jsx';
import Footnote from '../../components/Footnote.jsx';
import LimitField from '../../components/LimitField.jsx';
import ListCard from '../../components/ListCard.jsx';
import Screen from '../../components/Screen.jsx';
import SectionTitle from '../../components/SectionTitle.jsx';
import StackHeader from '../../components/StackHeader.jsx';
import { LIMIT_RANGE, parseAmount, PLEDGE_RANGE } from '../../domain/amount.js';
import { getDefaultAmounts } from '../../domain/currencies.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectRecord } from '../../store/selectors.js';
import { changeCurrency } from '../../store/thunks/settingsThunks.js';
import AlarmPledgeCard from './AlarmPledgeCard.jsx';

/** Confirms the limit, and the pledges still in another currency, in `currency`. */
export default function AmountsScreen({ navigation, route }) {
  const store = useStore();
  const dispatch = useDispatch();
  const { t, formatAmount } = useLocale();
  const { currency } = route.params;
  // A snapshot, so that the screen does not change while it slides away.
  const [{ settings, alarms }] = useState(() => selectRecord(store.getState()));
  const isNewCurrency = currency !== settings.currency;
  const otherAlarms = alarms.filter(alarm => alarm.currency !== currency);
  const defaults = getDefaultAmounts(currency);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      limit: formatAmount(
        isNewCurrency ? defaults.limitMinor : settings.monthlyLimitMinor,
      ),
      pledges: otherAlarms.map(alarm => ({
        alarmId: alarm.id,
        isConfirmed: false,
        amount: formatAmount(defaults.pledgeMinor),
      })),
    },
  });

  function saveAmounts({ limit, pledges }) {
    const entries = pledges
      .filter(pledge => pledge.isConfirmed)
      .map(({ alarmId, amount }) => [
        alarmId,
        parseAmount(amount, PLEDGE_RANGE).minor,
      ]);
    dispatch(
      changeCurrency({
        currency,
        monthlyLimitMinor: parseAmount(limit, LIMIT_RANGE).minor,
        pledgeMinorByAlarmId: Object.fromEntries(entries),
      }),
    );
    navigation.goBack();
  }

  const names = { currency: t(`currency.${currency}`) };
  const title = isNewCurrency
    ? t('settings.changeCurrency', names)
    : t('settings.limit');
  return (
    <FormProvider {...form}>
      <Screen
        header={<StackHeader title={title} exit="cancel" />}
        footer={
          <Button
            label={t('common.save')}
            onPress={form.handleSubmit(saveAmounts)}
          />
        }
      >
        <ListCard>
          <LimitField currency={currency} />
        </ListCard>
        {otherAlarms.length > 0 && (
          <SectionTitle title={t('settings.alarmsToSwitch', names)} />
        )}
        {otherAlarms.map((alarm, index) => (
          <AlarmPledgeCard
            key={alarm.id}
            name={`pledges.${index}`}
            alarm={alarm}
            currency={currency}
          />
        ))}
        <Footnote text={t('settings.laterSnoozesOnly')} />
      </Screen>
    </FormProvider>
  );
}
