// The gradients and what stands on them are the same in both schemes.
const FIXED_COLORS = {
  dawn: '#FFB84D',
  onDawn: '#0A3D62',
  onGradient: '#FFFFFF',
  gradientLine: 'rgba(255, 255, 255, 0.6)',
  gradientGlow: 'rgba(255, 255, 255, 0.07)',
  gradientShade: 'rgba(6, 27, 46, 0.35)',
  bar: '#15AABF',
  switchOn: '#1094A8',
  switchOff: '#8592A0',
  scrim: 'rgba(2, 8, 14, 0.6)',
  night: '#000000',
  onNight: '#A8743A',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: '#F4F5F7',
  card: '#FFFFFF',
  line: '#E5E7EB',
  fieldLine: '#8A94A3',
  text: '#111827',
  quiet: '#5B6472',
  primary: '#0A3D62',
  onPrimary: '#FFFFFF',
  link: '#0B7285',
  linkTint: '#E0F5F8',
  track: '#E9EEF4',
  good: '#166534',
  goodTint: '#DCFCE7',
  pledge: '#92400E',
  pledgeTint: '#FEF3C7',
  danger: '#C81E3A',
  dangerTint: '#FDECEF',
  wakeMarker: '#D97706',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  page: '#081722',
  card: '#10283A',
  line: '#1E3A50',
  fieldLine: '#5A7890',
  text: '#F1F5F9',
  quiet: '#9FB3C2',
  primary: '#4FD1E3',
  onPrimary: '#06202F',
  link: '#4FD1E3',
  linkTint: '#12394A',
  track: '#1A3549',
  good: '#86EFAC',
  goodTint: '#12382A',
  pledge: '#FCD34D',
  pledgeTint: '#3D2F12',
  danger: '#FF8A9B',
  dangerTint: '#3F1A26',
  wakeMarker: '#FFB84D',
};

/** The background that goes with each foreground of a pill, tile or callout. */
export const TINTS = {
  link: 'linkTint',
  good: 'goodTint',
  pledge: 'pledgeTint',
  danger: 'dangerTint',
  quiet: 'track',
};

/** `[offset, color]` stops. White is unreadable on the end of `banner`. */
export const GRADIENTS = {
  banner: [
    [0, '#0A3D62'],
    [0.72, '#0B7A8C'],
    [1, '#15AABF'],
  ],
  ocean: [
    [0, '#0A3D62'],
    [1, '#0B7A8C'],
  ],
  ringing: [
    [0, '#061B2E'],
    [0.5, '#0A3D62'],
    [1, '#0B7A8C'],
  ],
};
