import { PREVIEW_MS, RING_LIMIT_MS, RISE_MS, VIBRATION } from '@/constants/ring-style';
import type { AlarmStream } from '@/modules/alarm-stream';
import type { Speaker } from '@/services/device';
import type { AlarmSound } from '@/types/notification';

import { handSoundToPlayer } from './notifee/ring-service';

const HEARTBEAT_INTERVAL_MS = 60_000;

/** Plays on Android's alarm stream: at alarm volume, in silent mode, and with the app in the background. */
export function createAlarmSpeaker(stream: AlarmStream): Speaker {
  let latestPreviewId = 0;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  function startPlayer({ soundId, vibrate }: AlarmSound): Promise<void> {
    return stream.ring(soundId, vibrate ? VIBRATION : null, RISE_MS, RING_LIMIT_MS);
  }

  /**
   * Resets the player's RING_LIMIT_MS timeout, which a Serious alarm exceeds.
   * Restarts a player that has failed, because the notifications are muted once it has started.
   */
  async function sendHeartbeat(sound: AlarmSound): Promise<void> {
    const isPlaying = await stream.prolong();
    const wasSilenced = heartbeatTimer === undefined;
    if (!isPlaying && !wasSilenced) await startPlayer(sound);
  }

  return {
    worksInBackground: true,
    async ring(sound) {
      await startPlayer(sound);
      clearInterval(heartbeatTimer);
      heartbeatTimer = setInterval(() => sendHeartbeat(sound).catch(console.warn), HEARTBEAT_INTERVAL_MS);
      // The player has started, so a failure to mute the notifications does not fail the ring.
      await handSoundToPlayer().catch(console.warn);
    },
    async silence() {
      clearInterval(heartbeatTimer);
      heartbeatTimer = undefined;
      await stream.silence();
    },
    preview(soundId) {
      const previewId = ++latestPreviewId;
      stream.preview(soundId, PREVIEW_MS).catch(console.warn);
      return () => {
        if (previewId === latestPreviewId) stream.endPreview().catch(console.warn);
      };
    },
  };
}
