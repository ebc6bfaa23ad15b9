import { chirp } from './instruments';
import { createTrack, mix, TRACK_SECONDS, type Tone, type Track } from './track';

interface Bird {
  firstAt: number;
  restSeconds: number;
  gapSeconds: number;
  gain: number;
  /** The notes of its nth song. */
  song(turn: number): Tone[];
}

const repeat = (count: number, note: (index: number) => Tone): Tone[] =>
  Array.from({ length: count }, (_, index) => note(index));

/** From 0 to 1 with no audible pattern, and the same on every run. */
const scatter = (index: number): number => (index * index * 0.381_966 + index * 0.754_878) % 1;

const PENTATONIC = [1568, 1760, 1976, 2349, 2637, 3136];

/** Fluting phrases that end in a twitter. */
function blackbird(turn: number): Tone[] {
  const melody = repeat(5, (index) => {
    const hertz = PENTATONIC[Math.floor(scatter(turn * 5 + index) * PENTATONIC.length)] ?? 0;
    if (index === 4) return chirp(0.32, [hertz * 0.94, hertz, hertz], 0.035);
    return (turn + index) % 2
      ? chirp(0.13, [hertz * 1.2, hertz, hertz])
      : chirp(0.2, [hertz * 0.8, hertz, hertz, hertz * 1.06]);
  });
  return [...melody, ...repeat(2 + (turn % 3), () => chirp(0.05, [2800, 4200, 3400]))];
}

/** A see-saw of two notes. */
const greatTit = (turn: number): Tone[] =>
  repeat(6 + 2 * (turn % 2), (index) =>
    index % 2 ? chirp(0.14, [2750, 2637, 2600]) : chirp(0.08, [3300, 3600, 3520]),
  );

/** A falling trill with a flourish. */
const chaffinch = (): Tone[] => [
  ...repeat(12, (index) => chirp(0.045, [4400 - index * 110, 3100 - index * 90])),
  chirp(0.2, [2300, 3900, 2000]),
];

const cuckoo = (): Tone[] => [chirp(0.18, [940, 988, 970]), chirp(0.32, [790, 784, 770])];

const BIRDS: Bird[] = [
  { firstAt: 0, restSeconds: 1.1, gapSeconds: 0.035, gain: 1, song: blackbird },
  { firstAt: 1.4, restSeconds: 2.6, gapSeconds: 0.05, gain: 0.6, song: greatTit },
  { firstAt: 2.4, restSeconds: 2.2, gapSeconds: 0.022, gain: 0.65, song: chaffinch },
  { firstAt: 4.2, restSeconds: 2.4, gapSeconds: 0.12, gain: 0.45, song: cuckoo },
];

export function birdsong(): Track {
  const track = createTrack();
  for (const { firstAt, restSeconds, gapSeconds, gain, song } of BIRDS) {
    for (let turn = 0, at = firstAt; at < TRACK_SECONDS - 1; turn++) {
      for (const note of song(turn)) {
        mix(track, at, note, gain);
        at += note.seconds + gapSeconds;
      }
      // The chorus gets busier as it goes.
      at += restSeconds * (0.7 + 0.6 * scatter(turn)) * (1 - (0.5 * at) / TRACK_SECONDS);
    }
  }
  return track;
}
