import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Paths } from 'expo-file-system';
import { Platform, Vibration } from 'react-native';

import { PREVIEW_MS, RISE_MS, VIBRATION } from '@/constants/ring-style';
import type { SoundId } from '@/constants/sounds';
import { succeeds } from '@/services/attempt';
import type { Speaker, Unsubscribe } from '@/services/device';

const FIRST_VOLUME = 0.25;
const RISE_STEPS = 30;
const RESUME_MS = 1_000;

interface Playback {
  started: Promise<void>;
  /** Safe to call twice, and before the sound has started. */
  stop: Unsubscribe;
}

/** Notifications need the sounds as native resources. Playing those same files ships each one once. */
function sourceOf(soundId: SoundId): string {
  return Platform.OS === 'ios' ? Paths.join(Paths.bundle, `${soundId}.wav`) : soundId;
}

/** iOS lets a sound that began on screen go on, and refuses to begin one off screen. Android would need a service. */
const outlastsScreen = (): boolean => Platform.OS === 'ios';

/** `setUp` runs just before the sound starts, and returns what undoes it. */
function play(soundId: SoundId, setUp: (player: AudioPlayer) => Unsubscribe): Playback {
  let stopped = false;
  let tearDown: Unsubscribe | undefined;

  async function start(): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: outlastsScreen(),
      interruptionMode: 'doNotMix',
    });
    if (stopped) return;
    const player = createAudioPlayer(sourceOf(soundId));
    const undo = setUp(player);
    tearDown = () => {
      undo();
      player.pause();
      player.remove();
      player.release();
    };
    player.play();
  }

  return {
    started: start(),
    stop() {
      if (!stopped) tearDown?.();
      stopped = true;
    },
  };
}

function loopRising(player: AudioPlayer): Unsubscribe {
  let step = 0;
  player.loop = true;
  player.volume = FIRST_VOLUME;
  const rise = setInterval(() => {
    step += 1;
    player.volume = FIRST_VOLUME + ((1 - FIRST_VOLUME) * step) / RISE_STEPS;
    if (step === RISE_STEPS) clearInterval(rise);
  }, RISE_MS / RISE_STEPS);
  // The library pauses for a call, Siri or unplugged headphones, and may never resume. Playing throws during a call.
  const resume = setInterval(() => succeeds(async () => player.playing || player.play()), RESUME_MS);
  return () => [rise, resume].forEach(clearInterval);
}

/** Plays at media volume, also on a muted phone. */
export function createAudioSpeaker(): Speaker {
  let ringing: Playback | undefined;
  let previewing: Playback | undefined;

  function stopRing(): void {
    Vibration.cancel();
    ringing?.stop();
  }

  return {
    worksInBackground: outlastsScreen(),
    async ring({ soundId, vibrate }) {
      previewing?.stop();
      stopRing();
      if (vibrate) Vibration.vibrate(VIBRATION, true);
      ringing = play(soundId, loopRising);
      await ringing.started;
    },
    silence: async () => stopRing(),
    preview(soundId) {
      previewing?.stop();
      const playback = play(soundId, () => {
        const end = setTimeout(playback.stop, PREVIEW_MS);
        return () => clearTimeout(end);
      });
      playback.started.catch(console.warn);
      previewing = playback;
      return playback.stop;
    },
  };
}
