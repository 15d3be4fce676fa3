import { useDispatch, useSelector } from 'react-redux';
import { getRingId } from '../../domain/morning.js';
import { describePledge } from '../../domain/pledges.js';
import { useClock } from '../../hooks/useClock.js';
import { useLocale } from '../../hooks/useLocale.js';
import {
  formatRingTitle,
  formatSnoozeLabel,
  formatSnoozeTally,
} from '../../i18n/ringText.js';
import { selectRecord } from '../../store/selectors.js';
import { getUp, snoozeAlarm } from '../../store/thunks/morningThunks.js';
import RingingView from './RingingView.jsx';

function listMessages(morning, pledge, locale) {
  const { t, formatMoney } = locale;
  if (morning.isTest) {
    return [t('ringing.testBody')];
  }
  if (morning.attempt) {
    return [t('ringing.proofUnfinished')];
  }
  const amount = formatMoney(pledge.amountMinor, pledge.currency);
  const hasSnoozed = morning.snoozes.length > 0;
  if (!hasSnoozed && !pledge.isBillable) {
    return [t('ringing.overLimit', { amount })];
  }
  return [
    hasSnoozed
      ? formatSnoozeTally(morning, locale)
      : t('ringing.eachSnooze', { amount }),
    pledge.charityName &&
      t('ringing.forCharity', { charity: pledge.charityName }),
  ].filter(Boolean);
}

export default function RingingScreen({ morning }) {
  const dispatch = useDispatch();
  const locale = useLocale();
  const { today } = useClock();
  const pledge = describePledge(useSelector(selectRecord), morning, [today]);
  const ringId = getRingId(morning);
  return (
    <RingingView
      title={formatRingTitle(morning, locale)}
      messages={listMessages(morning, pledge, locale)}
      snoozeLabel={morning.isTest ? null : formatSnoozeLabel(pledge, locale)}
      onSnooze={() => dispatch(snoozeAlarm(ringId))}
      onGetUp={() => dispatch(getUp(ringId))}
    />
  );
}
