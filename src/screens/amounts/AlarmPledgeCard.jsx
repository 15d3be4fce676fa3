import { useWatch } from 'react-hook-form';
import AmountField from '../../components/AmountField.jsx';
import ListCard from '../../components/ListCard.jsx';
import ToggleRow from '../../components/ToggleRow.jsx';
import { LIMIT_RANGE, parseAmount, PLEDGE_RANGE } from '../../domain/amount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { formatAlarmName } from '../../i18n/ringText.js';

export default function AlarmPledgeCard({ name, alarm, currency }) {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const isConfirmed = useWatch({ name: `${name}.isConfirmed` });
  const alarmName = formatAlarmName(alarm, locale);
  const amount = formatMoney(alarm.pledgeMinor, alarm.currency);
  // Each currency has a limit of the same face value.
  const { minor = LIMIT_RANGE.min } = parseAmount(
    useWatch({ name: 'limit' }),
    LIMIT_RANGE,
  );
  const limit = formatMoney(minor, alarm.currency);
  return (
    <ListCard>
      <ToggleRow
        name={`${name}.isConfirmed`}
        icon="alarm"
        title={alarmName}
        subtitle={
          isConfirmed
            ? t('settings.previousPledge', { amount })
            : t('settings.keepsPledge', { amount, limit })
        }
      />
      {isConfirmed && (
        <AmountField
          name={`${name}.amount`}
          label={t('settings.newPledge', { alarm: alarmName })}
          range={PLEDGE_RANGE}
          currency={currency}
        />
      )}
    </ListCard>
  );
}
