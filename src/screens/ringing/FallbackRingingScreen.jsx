import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { formatRingTitle, formatSnoozeLabel } from '../../i18n/ringText.js';
import { selectFallbackTrigger } from '../../store/selectors.js';
import { answerFallbackRing } from '../../store/thunks/fallbackThunks.js';
import RingingView from './RingingView.jsx';

/** Rings from a trigger's own data while the record cannot be read. */
export default function FallbackRingingScreen() {
  const dispatch = useDispatch();
  const locale = useLocale();
  const trigger = useSelector(selectFallbackTrigger);
  return (
    <RingingView
      title={formatRingTitle(trigger.ring, locale)}
      messages={[locale.t('failure.unreadable.title')]}
      snoozeLabel={formatSnoozeLabel(null, locale)}
      onSnooze={() => dispatch(answerFallbackRing(trigger, { isSnooze: true }))}
      onGetUp={() => dispatch(answerFallbackRing(trigger, { isSnooze: false }))}
    />
  );
}
