export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const RADIUS = {
  field: 10,
  button: 12,
  card: 14,
  banner: 16,
  sheet: 24,
  round: 999,
};

export const SIZE = { touchTarget: 44, control: 52, tile: 40, row: 64 };

export const SHADOW = {
  card: '0 1px 3px rgba(6, 27, 46, 0.07)',
  raised: '0 4px 12px rgba(21, 170, 191, 0.35)',
};
