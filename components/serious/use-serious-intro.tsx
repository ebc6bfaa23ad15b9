import { type ReactElement, useState } from 'react';

import { SeriousIntro } from '@/components/serious/SeriousIntro';
import { changeSettings } from '@/domain/edits/settings';
import { useEngine } from '@/hooks/engine-provider';
import { useAppSettings } from '@/hooks/use-app-state';

/**
 * The one way to turn Serious on. The first time it explains itself, and only then is motion access asked for.
 * The caller draws `intro`.
 */
export function useSeriousIntro(onTurnedOn: () => void): { turnOn: () => void; intro: ReactElement } {
  const engine = useEngine();
  const { seriousExplained } = useAppSettings();
  const [explaining, setExplaining] = useState(false);

  function accept(): void {
    setExplaining(false);
    onTurnedOn();
    if (!seriousExplained) void engine.edit(changeSettings({ seriousExplained: true }));
    if (engine.store.getState().motion === 'undetermined') void engine.requestAccess('motion');
  }

  return {
    turnOn: seriousExplained ? accept : () => setExplaining(true),
    intro: <SeriousIntro visible={explaining} onAccept={accept} onDecline={() => setExplaining(false)} />,
  };
}
