import { useRef, useState } from 'react';

import { changeSettings } from '@/domain/edits/settings';
import { useAppSettings } from '@/hooks/use-app-state';
import { useSave } from '@/hooks/use-save';
import type { Settings } from '@/types/settings';

interface SettingsForm {
  settings: Settings;
  change: (change: Partial<Settings>) => void;
}

/** Saves each change at once and shows it meanwhile. One that is refused springs back, with a message. */
export function useSettingsForm(): SettingsForm {
  const save = useSave();
  const [unsaved, setUnsaved] = useState<Partial<Settings>>({});
  const latest = useRef(unsaved);
  const settings = { ...useAppSettings(), ...unsaved };

  function show(changes: Partial<Settings>): void {
    latest.current = changes;
    setUnsaved(changes);
  }

  function change(newest: Partial<Settings>): void {
    const changes = { ...latest.current, ...newest };
    show(changes);
    void save(changeSettings(newest)).finally(() => {
      if (latest.current === changes) show({});
    });
  }

  return { settings, change };
}
