export const PROOF_ICONS = {
  none: 'weather-sunset-up',
  maths: 'calculator-variant-outline',
  photo: 'camera-outline',
  steps: 'walk',
};
