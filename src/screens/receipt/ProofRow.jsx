import ListRow from '../../components/ListRow.jsx';
import Pill from '../../components/Pill.jsx';
import { getOutcome } from '../../domain/morning.js';
import { getProofRun, getProofTarget } from '../../domain/proofs.js';
import { useLocale } from '../../hooks/useLocale.js';
import { PROOF_ICONS } from '../../theme/index.js';

const OUTCOME_PILLS = {
  passed: { icon: 'check', color: 'good' },
  none: { icon: 'check', color: 'good' },
  abandoned: { icon: 'timer-off-outline', color: 'pledge' },
  unanswered: { icon: 'alarm-off', color: 'quiet' },
};

export default function ProofRow({ morning }) {
  const { t } = useLocale();
  const outcome = getOutcome(morning);
  const proofType = getProofRun(morning);
  return (
    <ListRow
      icon={PROOF_ICONS[proofType]}
      title={t(`proof.name.${proofType}`)}
      subtitle={
        proofType !== 'none' &&
        t(`proof.target.${proofType}`, { count: getProofTarget(morning) })
      }
      trailing={
        <Pill
          {...OUTCOME_PILLS[outcome]}
          text={t(`receipt.outcome.${outcome}`)}
        />
      }
    />
  );
}
