import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { PREVIEW_MS } from '@/constants/ring-style';
import type { SoundId } from '@/constants/sounds';
import { useEngine } from '@/hooks/engine-provider';

interface SoundPreview {
  playing: SoundId | null;
  play: (soundId: SoundId) => void;
  stop: () => void;
}

/** Plays one sound at a time, and never past the screen that asked for it. */
export function useSoundPreview(): SoundPreview {
  const { speaker, clock } = useEngine().device;
  const [playing, setPlaying] = useState<SoundId | null>(null);
  const stop = useCallback(() => setPlaying(null), []);

  useEffect(() => {
    if (!playing) return;
    const endSound = speaker.preview(playing);
    const cancelTimer = clock.after(PREVIEW_MS, stop);
    return () => {
      cancelTimer();
      endSound();
    };
  }, [playing, speaker, clock, stop]);
  useFocusEffect(useCallback(() => stop, [stop]));

  return { playing, play: setPlaying, stop };
}
