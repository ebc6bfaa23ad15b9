import { ramp, SAMPLE_RATE, TAU, type Tone } from './track';

export type Instrument = (hertz: number, heldSeconds: number) => Tone;

/** Anything higher would fold back as a false note. */
const HIGHEST_HERTZ = SAMPLE_RATE * 0.45;

type Overtone = [ratio: number, gain: number, decaySeconds: number];

function struck(seconds: number, overtones: Overtone[]): Instrument {
  return (hertz) => {
    const audible = overtones.filter(([ratio]) => ratio * hertz < HIGHEST_HERTZ);
    return {
      seconds,
      sample: (time) =>
        ramp(time, 0.003) *
        audible.reduce(
          (sum, [ratio, gain, decay]) =>
            sum + gain * Math.exp(-time / decay) * Math.sin(TAU * ratio * hertz * time),
          0,
        ),
    };
  };
}

/** The slightly sharp twin of the fundamental makes it shimmer. */
export const bell = struck(3, [
  [1, 1, 0.5],
  [1.003, 0.25, 0.55],
  [2, 0.4, 0.35],
  [3, 0.16, 0.22],
  [4.16, 0.14, 0.12],
  [5.43, 0.08, 0.06],
]);

/** A marimba's bars are carved to ring at 1, 4 and 10 times their pitch. */
export const woodenBar = struck(1.2, [
  [1, 1, 0.17],
  [2, 0.12, 0.09],
  [4, 0.55, 0.06],
  [10, 0.2, 0.015],
]);

export const brass: Instrument = (hertz, heldSeconds) => {
  // The player tongues each note, which leaves a gap before the next.
  const seconds = heldSeconds - 0.02;
  const gains = Array.from(
    { length: Math.floor(HIGHEST_HERTZ / hertz) },
    (_, index) => 1 / (1 + (((index + 1) * hertz - 1300) / 1300) ** 2) ** 1.3,
  );
  return {
    seconds,
    sample: (time) => {
      const breath = ramp(time, 0.025) * ramp(seconds - time, 0.035) * (0.85 + 0.15 * Math.exp(-time / 0.1));
      const scoop = 0.0005 * Math.exp(-time / 0.02);
      const vibrato = 0.0001 * ramp(time - 0.15, 0.25) * Math.sin(TAU * 5.5 * time);
      const phase = TAU * hertz * (time + scoop + vibrato);
      // Brass gets brighter as it gets louder. Spreading the phases keeps the peaks low.
      return gains.reduce(
        (sum, gain, index) =>
          sum + gain * breath ** (1 + index / 2) * Math.sin((index + 1) * phase + 0.7 * index ** 2),
        0,
      );
    },
  };
};

/** A whistle that glides through the given pitches, with an optional warble. */
export function chirp(seconds: number, pitches: number[], warble = 0): Tone {
  let phase = 0;
  return {
    seconds,
    sample: (time) => {
      const position = (time / seconds) * (pitches.length - 1);
      const [from = 0, to = from] = pitches.slice(Math.floor(position));
      const hertz = (from + (to - from) * ramp(position % 1, 1)) * (1 + warble * Math.sin(TAU * 34 * time));
      phase += (TAU * hertz) / SAMPLE_RATE;
      const swell = ramp(time, seconds * 0.2) * ramp(seconds - time, seconds * 0.35);
      return swell * (Math.sin(phase) + 0.06 * Math.sin(2 * phase));
    },
  };
}
