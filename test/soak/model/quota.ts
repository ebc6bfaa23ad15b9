export interface Use {
  date: string;
  kind: 'trial' | 'monthly' | 'premium';
}

const TRIALS = 3;

/** The uses once `date` is paid for, or null when there is nothing to pay with. */
export function paidFor(uses: Use[], date: string, premium: boolean): Use[] | null {
  if (uses.some((use) => use.date === date)) return uses;
  if (premium) return [...uses, { date, kind: 'premium' }];
  if (uses.filter(({ kind }) => kind === 'trial').length < TRIALS) return [...uses, { date, kind: 'trial' }];
  const monthSpent = uses.some((use) => use.kind === 'monthly' && use.date.startsWith(date.slice(0, 7)));
  return monthSpent ? null : [...uses, { date, kind: 'monthly' }];
}

/** Whether each row, in its turn, is what the quota gives: trials first, one a month and one a date. */
export function isLawful(uses: Use[]): boolean {
  return uses.every(
    ({ date, kind }, index) =>
      paidFor(uses.slice(0, index), date, kind === 'premium')?.[index]?.kind === kind,
  );
}
