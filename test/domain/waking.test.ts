import { changeMission, withNewMission } from '@/domain/rings/mission';
import { asRegular, ended, newRing } from '@/domain/rings/ring';
import { createZone } from '@/domain/time/zone';
import { wakingOf } from '@/domain/waking/stage';
import { formatCountdown, missionSummary } from '@/domain/waking/wording';
import type { Ring, SeriousRing } from '@/types/ring';
import type { Settings } from '@/types/settings';

const at = (time: string) => Date.parse(`2027-03-02T${time}Z`);
const IDENTITY = { id: 'regular', date: '2027-03-02', time: '06:30', sourceId: 'rule', label: 'Alarm' };

const regular: Ring = {
  ...newRing(IDENTITY, at('06:30'), { snoozeMinutes: 5, snoozeCount: 3 }),
  state: 'ringing',
};
const serious = withNewMission({ ...regular, id: 'serious' }, {
  stepGoal: 300,
  repeatMinutes: 3,
} as Settings);
const walking: Ring = { ...serious, state: 'missionActive' };

function walked(from: string, to: string) {
  const ring = changeMission(serious, { startedAt: at(from), steps: 304 });
  return ended(ring, 'walked', at(to), createZone('UTC')) as SeriousRing;
}

test.each<[string, Ring[], string | null]>([
  ['nothing', [], null],
  ['a snooze', [{ ...regular, state: 'snoozed' }], null],
  ['a Serious ring', [serious], 'ringing ringing'],
  ['a Mission', [walking], 'mission walking'],
  ['a regular ring during a Mission', [walking, regular], 'ringing ringing'],
  ['a ring with no use left', [asRegular(serious, 'noUses', 0)], 'ringing ringing'],
  ['a ring with motion denied', [asRegular(serious, 'denied', 0)], 'mission uncounted'],
])('the screen for %s', (_, rings, expected) => {
  const waking = wakingOf(rings, null);
  expect(waking && `${waking.route} ${waking.stage}`).toBe(expected);
});

test('a completed Mission shows only while nothing rings', () => {
  const done = walked('06:30', '06:34');
  expect(wakingOf([], done)?.stage).toBe('complete');
  expect(wakingOf([regular], done)?.ring).toBe(regular);
});

test.each([
  ['06:31:00', '06:31:59', '304 steps in under a minute.\nGood morning!'],
  ['06:31:00', '06:32:10', '304 steps in 1 minute.\nGood morning!'],
  ['17:30:00', '17:33:40', '304 steps in 4 minutes.\nRise and shine!'],
])('the summary of a walk from %s to %s', (from, to, summary) => {
  expect(missionSummary(walked(from, to))).toBe(summary);
});

test('a countdown reads in minutes and seconds', () => {
  expect([0, 9, 161, 600].map(formatCountdown)).toEqual(['0:00', '0:09', '2:41', '10:00']);
});
