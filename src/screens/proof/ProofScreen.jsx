import { useDispatch, useSelector } from 'react-redux';
import Pill from '../../components/Pill.jsx';
import Screen from '../../components/Screen.jsx';
import TitleBar from '../../components/TitleBar.jsx';
import { SECOND_MS } from '../../domain/durations.js';
import { getExpiry } from '../../domain/ringTiming.js';
import { findSpot } from '../../domain/spots.js';
import { useClock } from '../../hooks/useClock.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectRecord } from '../../store/selectors.js';
import {
  reportProofProgress,
  switchToMaths,
} from '../../store/thunks/morningThunks.js';
import { PROOF_VIEWS } from './proofViews.js';

function RingCountdown({ morning }) {
  const { t, formatCountdown } = useLocale();
  const { now } = useClock(SECOND_MS);
  const time = formatCountdown(morning.ringAt - now);
  const willRing = morning.ringAt < getExpiry(morning);
  return (
    <Pill
      icon="timer-outline"
      color="pledge"
      text={
        willRing
          ? t('proof.ringsAgain', { time })
          : t('proof.timeLeft', { time })
      }
    />
  );
}

export default function ProofScreen({ morning }) {
  const dispatch = useDispatch();
  const { t } = useLocale();
  const spot = useSelector(state =>
    findSpot(selectRecord(state), morning.spotId),
  );
  const ProofView = PROOF_VIEWS[morning.proofType];
  return (
    <Screen header={<TitleBar title={t('proof.title')} />}>
      <ProofView
        proof={morning}
        spot={spot}
        progress={morning.attempt.progress}
        badge={<RingCountdown morning={morning} />}
        onProgress={progress =>
          dispatch(reportProofProgress(morning, progress))
        }
        onFallback={maths => dispatch(switchToMaths(morning.id, maths))}
      />
    </Screen>
  );
}
