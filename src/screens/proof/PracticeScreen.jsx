import { useState } from 'react';
import { useSelector } from 'react-redux';
import Pill from '../../components/Pill.jsx';
import Screen from '../../components/Screen.jsx';
import StackHeader from '../../components/StackHeader.jsx';
import { getProofTarget } from '../../domain/proofs.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useToast } from '../../hooks/useToast.js';
import { selectIsMorningShowing } from '../../store/selectors.js';
import { PROOF_VIEWS } from './proofViews.js';

/** Params: the `proof` and `spot` of the editor's draft. */
export default function PracticeScreen({ navigation, route }) {
  const { t } = useLocale();
  const showToast = useToast();
  const { proof, spot } = route.params;
  const [progress, setProgress] = useState(0);
  // A real morning needs the camera and the sensor for itself.
  const isMorningShowing = useSelector(selectIsMorningShowing);
  const ProofView = PROOF_VIEWS[proof.proofType];
  useKeepAwake();

  function handleProgress(newProgress) {
    if (newProgress < getProofTarget(proof)) {
      setProgress(newProgress);
    } else {
      showToast(t('proof.practicePassed'));
      navigation.popTo('Editor', {}, { merge: true });
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('proof.practiceTitle')} exit="close" />}
    >
      {!isMorningShowing && (
        <ProofView
          proof={proof}
          spot={spot}
          progress={progress}
          badge={<Pill icon="school-outline" text={t('proof.practiceHint')} />}
          onProgress={handleProgress}
        />
      )}
    </Screen>
  );
}
