import { useState } from 'react';

import { type AccessStep, accessSteps, type StepTopic } from '@/domain/access/access-steps';
import { useEngine, useEngineState } from '@/hooks/engine-provider';
import { useAlarmChecks } from '@/hooks/use-alarm-checks';

interface AccessSteps {
  steps: AccessStep[];
  /** Whether the system's prompt is waiting for an answer. */
  asking: boolean;
  ask: (topic: StepTopic) => Promise<void>;
}

export function useAccessSteps(): AccessSteps {
  const engine = useEngine();
  const access = useEngineState((state) => state.access);
  const [asked, setAsked] = useState<StepTopic[]>([]);
  const [asking, setAsking] = useState(false);

  async function ask(topic: StepTopic): Promise<void> {
    setAsking(true);
    await engine.requestAccess(topic).finally(() => {
      setAsked((topics) => [...topics, topic]);
      setAsking(false);
    });
  }

  return { steps: accessSteps(useAlarmChecks(), access, asked), asking, ask };
}
