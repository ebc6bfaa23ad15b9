export const SAMPLE_RATE = 22_050;
/** iOS plays its default sound in place of one that lasts 30 seconds. */
export const TRACK_SECONDS = 28.8;
export const TAU = 2 * Math.PI;

/** About -1.4 dBFS, which leaves room for a phone's resampling. */
const PEAK = 0.85;
/** About -11 dBFS. */
const TARGET_RMS = 0.28;

export type Track = Float64Array;

export interface Tone {
  seconds: number;
  /** Called once for each sample, in order, with the seconds since the tone began. */
  sample(time: number): number;
}

export const createTrack = (): Track => new Float64Array(Math.round(TRACK_SECONDS * SAMPLE_RATE));

/** Eases from 0 to 1 over `seconds`. Every edge goes through this, or it would click. */
export function ramp(time: number, seconds: number): number {
  return time >= seconds ? 1 : (1 - Math.cos((Math.PI * Math.max(time, 0)) / seconds)) / 2;
}

export function mix(track: Track, at: number, tone: Tone, gain: number): void {
  const span = track.subarray(Math.round(at * SAMPLE_RATE), Math.round((at + tone.seconds) * SAMPLE_RATE));
  span.forEach((value, index) => {
    const time = index / SAMPLE_RATE;
    span[index] = value + gain * tone.sample(time) * ramp(tone.seconds - time, 0.01);
  });
}

/** A small room: echoes whose lengths share no factor, so that no pitch rings. */
function addRoom(dry: Track): Track {
  return [653, 811, 967, 1153, 1409].reduce((sum, delay) => {
    const echo = createTrack();
    for (let index = delay; index < echo.length; index++) {
      echo[index] = (dry[index - delay] ?? 0) + 0.62 * (echo[index - delay] ?? 0);
    }
    return sum.map((value, index) => value + 0.05 * (echo[index] ?? 0));
  }, dry);
}

/** Turns the level down smoothly ahead of each peak, where clipping would buzz. */
function limit(track: Track): Track {
  const gains = track.map((value) => Math.min(1, PEAK / Math.abs(value)));
  // Backwards for the attack, then forwards for the release.
  for (const seconds of [0.01, 0.08]) {
    let gain = 1;
    gains.reverse().forEach((most, index) => {
      gains[index] = gain = Math.min(most, gain + (1 - gain) / (seconds * SAMPLE_RATE));
    });
  }
  return track.map((value, index) => value * (gains[index] ?? 0));
}

/** Brings every sound to the same level, and both ends to silence so that it loops cleanly. */
export function master(dry: Track): Track {
  let track = addRoom(dry);
  // Limiting takes back some of the gain, so it takes a few rounds to reach the target.
  for (let round = 0; round < 4; round++) {
    const rms = Math.sqrt(track.reduce((sum, value) => sum + value ** 2, 0) / track.length);
    track = limit(track.map((value) => (value * TARGET_RMS) / rms));
  }
  const last = track.length - 1;
  return track.map((value, index) => value * ramp((last - index) / SAMPLE_RATE, 0.25));
}

/** Mono 16-bit PCM, which both platforms accept as a notification sound. */
export function toWav(track: Track): Buffer {
  const wav = Buffer.alloc(44 + track.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channels
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes a second
  wav.writeUInt16LE(2, 32); // Bytes a frame
  wav.writeUInt16LE(16, 34); // Bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(track.length * 2, 40);
  track.forEach((value, index) => wav.writeInt16LE(Math.round(value * 32_767), 44 + index * 2));
  return wav;
}
