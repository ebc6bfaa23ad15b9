/** The only reasons for which the phone may differ from the model. */
export const CAUSES = {
  off: 'phone switched off',
  jumped: 'jumped over by a zone or clock change',
  zone: 'app closed in a new zone',
  clock: 'clock changed before the app could run',
  notifications: 'notifications denied',
  exactAlarms: 'exact alarms denied',
  motion: 'app closed at a change of motion access',
  killed: 'app killed before it could finish',
  refused: 'the phone refused a call',
  storage: 'storage failed',
  slots: 'no slot left, and the app stayed closed',
} as const;

export type Cause = keyof typeof CAUSES;

/** Counts by heading, then by line. */
export type Tally = Record<string, Record<string, number>>;

export function count(tally: Tally, heading: string, line: string, more = 1) {
  const lines = (tally[heading] ??= {});
  lines[line] = (lines[line] ?? 0) + more;
}

export function addUp(tallies: Tally[]): Tally {
  const total: Tally = {};
  for (const [heading, lines] of tallies.flatMap((tally) => Object.entries(tally))) {
    for (const [line, more] of Object.entries(lines)) count(total, heading, line, more);
  }
  return total;
}

export function describeTally(tally: Tally): string {
  const describe = (heading: string) =>
    Object.entries(tally[heading])
      .sort(([, a], [, b]) => b - a)
      .map(([line, total]) => `${total.toLocaleString('en-US').padStart(11)}  ${line}`);
  return Object.keys(tally)
    .sort()
    .flatMap((heading) => [heading, ...describe(heading)])
    .join('\n');
}
