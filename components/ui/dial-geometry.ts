import type { Point } from '@/constants/artwork';
import { TOUCH_TARGET } from '@/constants/scales';
import { twoDigits } from '@/domain/time/dates';

/** What a dial sets. Its values are 0 to 11, 0 to 23 (12 and up on an inner ring) or 0 to 59. */
export type DialFace = 'hours12' | 'hours24' | 'minutes';

interface DialMark {
  value: number;
  text: string;
  label: string;
}

const RING_GAP = 40;

export function dialMarks(face: DialFace): DialMark[] {
  return Array.from({ length: face === 'hours24' ? 24 : 12 }, (_, index) => {
    if (face === 'minutes') {
      const value = index * 5;
      return { value, text: twoDigits(value), label: `${value} minutes` };
    }
    const hour = face === 'hours12' && index === 0 ? 12 : index;
    return { value: index, text: hour === 0 ? '00' : String(hour), label: `${hour} o'clock` };
  });
}

function outerRadius(size: number): number {
  return (size - TOUCH_TARGET) / 2 - 2;
}

/** The hand that points at a value: its angle clockwise from the top in radians, its length and its tip. */
export function handAt(
  face: DialFace,
  value: number,
  size: number,
): Point & { angle: number; length: number } {
  const angle = 2 * Math.PI * (face === 'minutes' ? value / 60 : (value % 12) / 12);
  const length = outerRadius(size) - (face === 'hours24' && value >= 12 ? RING_GAP : 0);
  return { angle, length, x: size / 2 + length * Math.sin(angle), y: size / 2 - length * Math.cos(angle) };
}

/** The value under a finger, or null at the hub, which points nowhere. Minutes snap to `minuteStep`. */
export function valueAt(face: DialFace, point: Point, size: number, minuteStep: number): number | null {
  const [right, up] = [point.x - size / 2, size / 2 - point.y];
  const distance = Math.hypot(right, up);
  if (distance < TOUCH_TARGET / 2) return null;

  const turns = Math.atan2(right, up) / (2 * Math.PI) + 1;
  if (face === 'minutes') return (Math.round((turns * 60) / minuteStep) * minuteStep) % 60;
  const inner = face === 'hours24' && distance < outerRadius(size) - RING_GAP / 2;
  return (Math.round(turns * 12) % 12) + (inner ? 12 : 0);
}
