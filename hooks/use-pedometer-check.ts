import { useEffect, useRef, useState } from 'react';

import { addSample, movementProgress, NO_MOVEMENT } from '@/domain/serious/motion';
import { reportStuckAt } from '@/domain/waking/stuck-pedometer';
import { useEngine } from '@/hooks/engine-provider';

interface PedometerCheck {
  /** From 0 to 1, or null while no check runs. */
  progress: number | null;
  start: () => void;
}

/** Looks for movement while the count stands still. A counted step ends the check. */
export function usePedometerCheck(steps: number, sounding: boolean): PedometerCheck {
  const engine = useEngine();
  const movement = useRef(NO_MOVEMENT);
  const [stuckAt, setStuckAt] = useState<number | null>(null);
  const [progress, setProgress] = useState(0);
  const running = stuckAt === steps;

  useEffect(() => {
    // A ringing phone vibrates, which must not pass for walking.
    if (!running || sounding) return;
    return engine.device.motion.watchAcceleration((g) => {
      if (movementProgress(movement.current) === 1) return;
      movement.current = addSample(movement.current, g);
      const reached = movementProgress(movement.current);
      setProgress(reached);
      if (reached === 1) void engine.act(reportStuckAt(steps));
    });
  }, [running, sounding, steps, engine]);

  return {
    progress: running ? progress : null,
    start: () => {
      movement.current = NO_MOVEMENT;
      setProgress(0);
      setStuckAt(steps);
      void engine.startWalking();
    },
  };
}
