import MathsProof from './MathsProof.jsx';
import PhotoProof from './PhotoProof.jsx';
import StepsProof from './StepsProof.jsx';

/**
 * Each view takes `proof` (the proof fields of a morning or an alarm), `spot`,
 * `progress`, `onProgress(progress)`, a `badge` to show, and
 * `onFallback(maths?)`, which practice leaves out.
 */
export const PROOF_VIEWS = {
  maths: MathsProof,
  photo: PhotoProof,
  steps: StepsProof,
};
