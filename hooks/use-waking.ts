import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { MINUTE } from '@/domain/time/dates';
import { type Waking, wakingOf } from '@/domain/waking/stage';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useToast } from '@/hooks/toast-provider';
import type { EngineState } from '@/services/engine-state';

function selectWaking({ data, completedMission }: EngineState): Waking | null {
  return wakingOf(data.alarms.rings, completedMission);
}

export function useWaking(): Waking | null {
  return useEngineState(useShallow(selectWaking));
}

export function useWakingRoute(): Waking['route'] | undefined {
  return useEngineState((state) => selectWaking(state)?.route);
}

/** Changes whenever an alarm puts other buttons on the screen, or takes its own away. */
export function useWakingKey(): string | null {
  return useEngineState((state) => {
    const waking = selectWaking(state);
    return waking && `${waking.stage} ${waking.ring.id}`;
  });
}

/** Clears the way for each ring, and keeps the screen on from the ring to the end of its Mission. */
export function useWakingTakeover(): void {
  const engine = useEngine();
  const toast = useToast();
  const ringId = useEngineState((state) => {
    const ring = selectWaking(state)?.ring;
    return ring?.end ? undefined : ring?.id;
  });
  // "Mission complete" lets go after a minute, since nothing makes the user press Done.
  const awake = useEngineState((state) => {
    const ring = selectWaking(state)?.ring;
    return ring !== undefined && state.now < (ring.end?.at ?? Infinity) + MINUTE;
  });

  useEffect(() => (awake ? engine.device.display.holdAwake() : undefined), [awake, engine]);

  useEffect(() => {
    if (!ringId) return;
    Keyboard.dismiss();
    toast.dismiss();
    engine.closeMission();
  }, [ringId, engine, toast]);
}
