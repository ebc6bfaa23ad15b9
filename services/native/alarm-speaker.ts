import { PREVIEW_MS, RING_LIMIT_MS, RISE_MS, VIBRATION } from '@/constants/ring-style';
import type { AlarmStream } from '@/modules/alarm-stream';
import type { Speaker } from '@/services/device';

import { handSoundToPlayer } from './notifee/ring-service';

const HEARTBEAT_MS = 60_000;

/** Plays on Android's alarm stream: at alarm volume, in silent mode, and with the app off screen. */
export function createAlarmSpeaker(stream: AlarmStream): Speaker {
  let previews = 0;
  let heartbeat: ReturnType<typeof setInterval> | undefined;

  return {
    worksInBackground: true,
    async ring({ soundId, vibrate }) {
      await stream.ring(soundId, vibrate ? VIBRATION : null, RISE_MS, RING_LIMIT_MS);
      // A Serious alarm outlasts the limit, which is only for a player that JavaScript has lost.
      clearInterval(heartbeat);
      heartbeat = setInterval(() => stream.prolong().catch(console.warn), HEARTBEAT_MS);
      // The player is sounding, so the ring has not failed even if a notification goes on sounding too.
      await handSoundToPlayer().catch(console.warn);
    },
    silence() {
      clearInterval(heartbeat);
      return stream.silence();
    },
    preview(soundId) {
      const own = ++previews;
      stream.preview(soundId, PREVIEW_MS).catch(console.warn);
      return () => {
        if (own === previews) stream.endPreview().catch(console.warn);
      };
    },
  };
}
