import { soak } from './life';
import type { Tally } from './tally';

const EXPECTED_EVENTS = [
  'failed calls',
  'reboots',
  'zone changes',
  'clock changes',
  'Premium lapses',
  'skipped alarms',
];

test.each([
  ['ios', 2],
  ['android', 1],
])(
  'a slice of the soak on %s agrees with the model',
  async (_, firstSeed) => {
    const tally: Tally = {};
    for (let life = 0; life < 6; life++) await soak(firstSeed + 2 * life, tally);
    expect(tally.Checked['alarms rung on time']).toBeGreaterThan(100);
    expect(tally.Simulated['kills during a call']).toBeGreaterThan(10);
    expect(Object.keys(tally.Simulated)).toEqual(expect.arrayContaining(EXPECTED_EVENTS));
  },
  300_000,
);
