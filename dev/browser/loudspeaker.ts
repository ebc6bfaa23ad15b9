import { Asset } from 'expo-asset';

import { PREVIEW_MS, RISE_MS } from '@/constants/ring-style';
import type { SoundId } from '@/constants/sounds';
import type { SimulatedPhone } from '@/dev/phone/phone';
import { isAlarm } from '@/types/notification';

const FILES: Record<SoundId, number> = {
  sunrise: require('@/assets/sounds/sunrise.wav'),
  birdsong: require('@/assets/sounds/birdsong.wav'),
  marimba: require('@/assets/sounds/marimba.wav'),
  bugle: require('@/assets/sounds/bugle.wav'),
};

const NOTIFICATION_SOUND_MS = 29_000;

interface Playback {
  /** The sound starts again whenever this is a different object. */
  source: { soundId: SoundId };
  firstVolume: number;
  lastsMs: number;
}

function wantedPlayback(phone: SimulatedPhone): Playback | null {
  const { playing, previewing, app, now } = phone.status();
  if (playing) return { source: playing, firstVolume: 0.25, lastsMs: Infinity };
  if (previewing) return { source: previewing, firstVolume: 1, lastsMs: PREVIEW_MS };
  const alarm = phone.system.state.displayed.findLast(isAlarm);
  if (app === 'foreground' || !alarm?.audible || now - alarm.at > NOTIFICATION_SOUND_MS) return null;
  return { source: alarm.sound, firstVolume: 1, lastsMs: NOTIFICATION_SOUND_MS };
}

/** Returns a function that makes the browser play what the phone is playing. Call it often. */
export function createLoudspeaker(): (phone: SimulatedPhone) => void {
  const audio = new Audio();
  audio.loop = true;
  let source: Playback['source'] | undefined;
  let startedAt = 0;

  return (phone) => {
    const playback = wantedPlayback(phone);
    if (playback?.source !== source) {
      source = playback?.source;
      startedAt = performance.now();
      if (source) audio.src = Asset.fromModule(FILES[source.soundId]).uri;
    }
    const elapsed = performance.now() - startedAt;
    if (!playback || elapsed > playback.lastsMs) return audio.pause();
    audio.volume = Math.min(1, playback.firstVolume + elapsed / RISE_MS);
    // A browser refuses until the page has been touched. The next call tries again.
    if (audio.paused) audio.play().catch(() => {});
  };
}
