import { readFileSync } from 'node:fs';

import { SOUND_IDS } from '@/constants/sounds';
import { assetPath } from '@/scripts/write-asset';

const RATE = 22_050;

const rms = (samples) => Math.sqrt(samples.reduce((sum, value) => sum + value * value, 0) / samples.length);
const peak = (samples) => samples.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
const decibels = (level) => 20 * Math.log10(level);

describe.each(SOUND_IDS)('%s', (id) => {
  const wav = readFileSync(assetPath(`sounds/${id}.wav`));
  const samples = new Float64Array((wav.length - 44) / 2).map(
    (_, at) => wav.readInt16LE(44 + at * 2) / 32_768,
  );

  it('is mono 16-bit PCM at 22.05 kHz', () => {
    expect([0, 8, 12, 36].map((at) => wav.toString('ascii', at, at + 4)).join('')).toBe('RIFFWAVEfmt data');
    expect({
      fileBytes: wav.readUInt32LE(4) + 8,
      format: wav.readUInt16LE(20),
      channels: wav.readUInt16LE(22),
      rate: wav.readUInt32LE(24),
      bits: wav.readUInt16LE(34),
      samples: wav.readUInt32LE(40) / 2,
    }).toEqual({
      fileBytes: wav.length,
      format: 1,
      channels: 1,
      rate: RATE,
      bits: 16,
      samples: samples.length,
    });
  });

  it('nearly fills the 30 seconds that iOS allows', () => {
    expect(samples.length / RATE).toBeGreaterThanOrEqual(28);
    expect(samples.length / RATE).toBeLessThanOrEqual(29);
  });

  it('is loud throughout without clipping', () => {
    expect(decibels(peak(samples))).toBeLessThan(-1);
    expect(decibels(rms(samples))).toBeGreaterThan(-12);
    for (let second = 0; second < 28; second += 2) {
      expect(decibels(rms(samples.subarray(second * RATE, (second + 2) * RATE)))).toBeGreaterThan(-16);
    }
  });

  it('stays loud on a speaker that loses what is below 500 Hz', () => {
    const keep = 1 / (1 + (2 * Math.PI * 500) / RATE);
    let output = 0;
    const heard = samples.map((value, at) => (output = keep * (output + value - (samples[at - 1] ?? 0))));
    expect(decibels(rms(heard))).toBeGreaterThan(-14);
  });

  it('loops with no click and no long pause', () => {
    expect(peak([...samples.subarray(-20), ...samples.subarray(0, 3)])).toBeLessThan(0.005);
    expect(peak(samples.subarray(0, RATE / 10))).toBeGreaterThan(0.2);
    expect(peak(samples.subarray(-RATE))).toBeGreaterThan(0.2);
  });
});
