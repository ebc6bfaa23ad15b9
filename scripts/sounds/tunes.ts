import { bell, brass, woodenBar, type Instrument } from './instruments';
import { createTrack, mix, TRACK_SECONDS, type Track } from './track';

const BARS = 16;
const BAR_SECONDS = TRACK_SECONDS / BARS;

interface Part {
  instrument: Instrument;
  gain: number;
  /** Repeated to fill the track. A bar's steps share it equally: "C5" plays, "-" holds, "." rests. */
  bars: string[];
}

function hertzOf(note: string): number {
  const semitone = 'C D EF G A B'.indexOf(note.charAt(0)) + 12 * Number(note.charAt(1));
  return 440 * 2 ** ((semitone - 57) / 12);
}

/** Tunes are written in C and moved up by `semitones`, to where a phone's speaker is loud. */
function perform(semitones: number, parts: Part[]): Track {
  const track = createTrack();
  for (const { instrument, gain, bars } of parts) {
    for (let bar = 0; bar < BARS; bar++) {
      const steps = bars[bar % bars.length]?.split(' ') ?? [];
      const stepSeconds = BAR_SECONDS / steps.length;
      steps.forEach((step, index) => {
        if (step === '-' || step === '.') return;
        let held = 1;
        while (steps[index + held] === '-') held++;
        const tone = instrument(hertzOf(step) * 2 ** (semitones / 12), held * stepSeconds);
        const accent = (index * 4) % steps.length === 0 ? 1 : 0.85;
        mix(track, bar * BAR_SECONDS + index * stepSeconds, tone, gain * accent);
      });
    }
  }
  return track;
}

export const sunrise = (): Track =>
  perform(4, [
    {
      instrument: bell,
      gain: 1,
      bars: [
        'C5 E5 G5 C6 D6 E6 - -',
        'D5 G5 B5 D6 E6 G6 - -',
        'E5 A5 C6 E6 G6 A6 - G6',
        'F6 - E6 - C6 - - -',
        'E5 G5 C6 D6 E6 G6 - E6',
        'F5 A5 C6 F6 G6 A6 - F6',
        'G5 B5 D6 G6 A6 - B6 -',
        'C7 G6 C7 - - - . .',
      ],
    },
    {
      instrument: bell,
      gain: 0.45,
      bars: ['G4 G5', 'G4 B4', 'A4 C5', 'F4 A5', 'C5 G5', 'A4 C5', 'G4 D5', 'C5 E6 . .'],
    },
  ]);

export const marimba = (): Track =>
  perform(5, [
    {
      instrument: woodenBar,
      gain: 1,
      bars: [
        'G5 . E5 G5 . C6 . G5 A5 . G5 . E5 . G5 .',
        'A5 . F5 A5 . C6 . A5 D6 . C6 . A5 . . .',
        'G5 . E5 G5 . C6 . D6 E6 . D6 . C6 . A5 .',
        'B5 . G5 B5 . D6 . B5 G5 G5 G5 . . . A5 B5',
        'C6 . A5 C6 . E6 . C6 E6 . D6 . C6 . A5 .',
        'C6 . A5 C6 . F6 . C6 F6 . E6 . D6 . C6 .',
        'D6 . B5 D6 . G6 . D6 G5 A5 B5 C6 D6 . E6 D6',
        'C6 . G5 E5 . G5 . B5 C6 . C6 . . . . .',
      ],
    },
    {
      instrument: woodenBar,
      gain: 0.5,
      bars: [
        'C4 E5 G4 C5 C4 E5 G4 C5',
        'F4 C5 A4 C5 F4 F5 A4 C5',
        'C4 C5 G4 E5 C4 E5 G4 C5',
        'G4 D5 B4 D5 G4 D5 B4 D5',
        'A4 E5 C5 E5 A4 E5 C5 E5',
        'F4 C5 A4 C5 F4 C5 A4 C5',
        'G4 D5 B4 D5 G4 D5 B4 G4',
        'C4 E5 G4 D5 C5 E5 . .',
      ],
    },
  ]);

/** A bugle has no valves, so the call keeps to the notes of one chord. */
export const bugle = (): Track =>
  perform(0, [
    {
      instrument: brass,
      gain: 1,
      bars: [
        'G4 G4 G4 C5 - - G4 - C5 E5 - -',
        'C5 C5 C5 E5 - C5 G5 - - - - .',
        'G5 - E5 C5 - E5 G5 - E5 C5 - E5',
        'C5 - C5 E5 - C5 G4 - - - . .',
        'G4 G4 G4 C5 - - C5 C5 C5 E5 - -',
        'E5 E5 E5 G5 - E5 C6 - - - - .',
        'G5 - G5 E5 - C5 G5 E5 C5 G4 - G4',
        'C5 - E5 C5 - - - - - . . .',
      ],
    },
  ]);
