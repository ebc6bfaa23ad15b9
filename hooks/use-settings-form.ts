import { useRef, useState } from 'react';

import { REPEAT_MINUTES, SNOOZE_COUNT, SNOOZE_MINUTES, STEP_GOAL } from '@/constants/limits';
import { changeSettings } from '@/domain/edits/settings';
import type { Settings } from '@/types/settings';

import { useAppSettings } from './use-app-state';
import { useSave } from './use-save';

const RANGES = {
  stepGoal: STEP_GOAL,
  repeatMinutes: REPEAT_MINUTES,
  defaultSnoozeMinutes: SNOOZE_MINUTES,
  defaultSnoozeCount: SNOOZE_COUNT,
};

interface SettingsForm {
  settings: Settings;
  change: (change: Partial<Settings>) => void;
  /** For a stepper, whose `wanted` counts from the value on screen. On a busy phone that may be a tap behind. */
  step: (name: keyof typeof RANGES, wanted: number) => void;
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

  function step(name: keyof typeof RANGES, wanted: number): void {
    const { min, max } = RANGES[name];
    const from = latest.current[name] ?? settings[name];
    const next = Math.min(max, Math.max(min, from + wanted - settings[name]));
    if (next !== from) change({ [name]: next });
  }

  return { settings, change, step };
}
