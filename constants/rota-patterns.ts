/** The shifts that the common patterns are made of. A time is the alarm's, well before the shift begins. */
export const USUAL_SHIFTS = [
  { code: 'D', name: 'Day', time: '05:30', serious: false },
  { code: 'E', name: 'Evening', time: '12:30', serious: false },
  { code: 'N', name: 'Night', time: '17:00', serious: false },
  { code: 'W', name: '24-hour', time: '05:30', serious: false },
];

export interface CommonPattern {
  name: string;
  pattern: string;
  /** It follows the working week, so its first day is a Monday. */
  fromMonday?: boolean;
}

export const PATTERN_GROUPS: { title: string; patterns: CommonPattern[] }[] = [
  {
    title: 'One shift',
    patterns: [
      { name: '4 on, 4 off', pattern: 'DDDDOOOO' },
      { name: '4 nights on, 4 off', pattern: 'NNNNOOOO' },
      { name: '2-2-3 (Pitman)', pattern: 'DDOODDDOODDOOO' },
      { name: '2-2-3, nights only', pattern: 'NNOONNNOONNOOO' },
      { name: '9/80, every other Friday off', pattern: 'DDDDDOODDDDOOO', fromMonday: true },
    ],
  },
  {
    title: 'Two shifts',
    patterns: [
      { name: '2 days, 2 nights, 4 off', pattern: 'DDNNOOOO' },
      { name: '2 days, 1 off, 2 nights, 3 off', pattern: 'DDONNOOO' },
      { name: '4 days, 4 off, 4 nights, 4 off', pattern: 'DDDDOOOONNNNOOOO' },
      { name: '2-2-3, days then nights', pattern: 'DDOODDDOODDOOONNOONNNOONNOOO' },
      { name: 'DuPont', pattern: 'NNNNOOODDDONNNOOODDDDOOOOOOO' },
      { name: 'Early week, late week', pattern: 'DDDDDOOEEEEEOO', fromMonday: true },
    ],
  },
  {
    title: 'Three shifts',
    patterns: [
      { name: '6 on, 2 off', pattern: 'DDEENNOO' },
      { name: '3 on, 1 off', pattern: 'DDDONNNOEEEO' },
      { name: 'Continental', pattern: 'DDEEENNOODDDEENNOOODDEENNNOO' },
    ],
  },
  {
    title: '24-hour shifts',
    patterns: [
      { name: '24/48', pattern: 'WOO' },
      { name: '48/96', pattern: 'WWOOOO' },
      { name: 'Kelly', pattern: 'WOWOWOOOO' },
    ],
  },
];
