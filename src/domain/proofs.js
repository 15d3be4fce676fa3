export const PROOF_TYPES = ['none', 'maths', 'photo', 'steps'];

/** What "I can't do this here" puts in place of a photo or steps. */
export const SUBSTITUTE_MATHS = { mathsCount: 5, mathsLevel: 3 };

/** Returns the progress at which the proof of an alarm or a morning passes. */
export function getProofTarget({ proofType, mathsCount, stepTarget }) {
  return { none: 0, maths: mathsCount, photo: 1, steps: stepTarget }[proofType];
}
