import type { Instant } from '@/types/fields';
import type { SeriousRing } from '@/types/ring';

import { isSounding } from '../rings/ring';
import { MINUTE, twoDigits } from '../time/dates';
import { countOf } from '../time/format';

const MILESTONES = [
  { from: 0.9, words: 'Almost there!' },
  { from: 0.75, words: 'Three quarters. Nearly morning' },
  { from: 0.5, words: 'Halfway there. Keep going' },
  { from: 0.25, words: 'A quarter done. Good start' },
];

/** Changes only at milestones and re-rings, so a screen reader can speak every change. */
export function encouragement(ring: SeriousRing, now: Instant): string {
  if (isSounding(ring, now)) return 'Ringing again. Walk to quiet it';
  const { steps, goal } = ring.mission;
  return MILESTONES.find(({ from }) => steps / goal >= from)?.words ?? 'Help the pup fetch the sun';
}

/** "2:41". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

/** "300 steps in 4 minutes." over "Good morning!" */
export function missionSummary({ mission, end, soundsAt, time }: SeriousRing): string {
  const minutes = ((end?.at ?? soundsAt) - (mission.startedAt ?? soundsAt)) / MINUTE;
  const took = minutes < 1 ? 'under a minute' : countOf(Math.round(minutes), 'minute');
  // Shift workers get up at any hour.
  const greeting = (end?.time ?? time) < '12:00' ? 'Good morning!' : 'Rise and shine!';
  return `${mission.steps} steps in ${took}.\n${greeting}`;
}
