export const PREMIUM_FEATURES = [
  'override',
  'extra',
  'nthWeek',
  'rota',
  'timeOff',
  'serious',
  'ads',
] as const;

export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
