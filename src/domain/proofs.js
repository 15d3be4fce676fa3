export const PROOF_TYPES = ['none', 'maths', 'photo', 'steps'];

/** The service whose permission a proof needs. */
export const PROOF_DEVICES = { photo: 'camera', steps: 'motion' };

/** What "I can't do this here" puts in place of a photo or steps. */
export const SUBSTITUTE_MATHS = { mathsCount: 5, mathsLevel: 3 };

/** Returns the progress at which the proof of an alarm or a morning passes. */
export function getProofTarget({ proofType, mathsCount, stepTarget }) {
  return { none: 0, maths: mathsCount, photo: 1, steps: stepTarget }[proofType];
}

/** A morning that was dismissed or never answered did not run its proof. */
export function getProofRun({ proofType, proofResult, wokeAt }) {
  return proofResult === 'none' || wokeAt === null ? 'none' : proofType;
}
