export const SOUND_IDS = ['sunrise', 'birdsong', 'marimba', 'bugle'] as const;

export type SoundId = (typeof SOUND_IDS)[number];

export const SOUNDS: Record<SoundId, { name: string; description: string }> = {
  sunrise: { name: 'Sunrise', description: 'Bright, climbing bells' },
  birdsong: { name: 'Birdsong', description: 'A busy dawn chorus' },
  marimba: { name: 'Marimba', description: 'Warm and bouncy' },
  bugle: { name: 'Bugle', description: 'Bold, for heavy sleepers' },
};
