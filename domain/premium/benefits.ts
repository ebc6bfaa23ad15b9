import { PREMIUM_FEATURES, type PremiumFeature } from '@/constants/premium-features';

export interface Benefit {
  title: string;
  detail: string;
}

const BENEFITS: Record<PremiumFeature, Benefit> = {
  override: { title: 'Change any single date', detail: 'Another time or OFF, for that day only' },
  extra: { title: 'Unlimited extra alarms', detail: 'For a nap or a second shift' },
  nthWeek: { title: 'Nth-week rules, like 2nd Saturdays', detail: 'Set once, right every month' },
  rota: { title: 'Shift rotas, like 4 on 4 off', detail: 'Days, nights and rest days in any cycle' },
  timeOff: { title: 'Time off that pauses your alarms', detail: 'They return on your first day back' },
  serious: { title: 'Serious Alarm without limit', detail: 'Walk yourself awake on any day' },
  ads: { title: 'No ads', detail: 'Just your calendar' },
};

/** The benefit that the user came for, and the rest. `feature` comes from a link, so it may be anything. */
export function benefitsFor(feature: unknown): { wanted: Benefit | undefined; others: Benefit[] } {
  const wanted = PREMIUM_FEATURES.find((each) => each === feature);
  return {
    wanted: wanted && BENEFITS[wanted],
    others: PREMIUM_FEATURES.filter((each) => each !== wanted).map((each) => BENEFITS[each]),
  };
}
