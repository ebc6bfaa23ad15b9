import { type ReactElement, useState } from 'react';

import { Paw } from '@/components/art/Paw';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { RowContentProps } from '@/components/ui/RowContent';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TRIAL_USES } from '@/constants/limits';
import { changeSettings } from '@/domain/edits/settings';
import { countOf } from '@/domain/time/format';
import { useEngine } from '@/hooks/engine-provider';
import { useAppSettings, useIsPremium } from '@/hooks/use-app-state';

interface SeriousSwitchProps extends Omit<RowContentProps, 'value'> {
  value: boolean;
  onChange: (serious: boolean) => void;
}

/** The one way to turn Serious on. The first time it explains itself, and only then is motion access asked for. */
export function SeriousSwitch({ value, onChange, ...content }: SeriousSwitchProps): ReactElement {
  const engine = useEngine();
  const { seriousExplained, stepGoal, repeatMinutes } = useAppSettings();
  const premium = useIsPremium();
  const [explaining, setExplaining] = useState(false);

  function turnOn(): void {
    setExplaining(false);
    onChange(true);
    if (!seriousExplained) void engine.edit(changeSettings({ seriousExplained: true }));
    if (engine.store.getState().motion === 'undetermined') void engine.requestAccess('motion');
  }

  function onSwitch(serious: boolean): void {
    if (!serious) onChange(false);
    else if (seriousExplained) turnOn();
    else setExplaining(true);
  }

  const quota = premium ? '' : ` You get ${TRIAL_USES} trial uses, and 1 more each month.`;
  return (
    <>
      <SwitchRow icon={Paw} {...content} value={value} onChange={onSwitch} />
      <ConfirmDialog
        visible={explaining}
        title="It stops only when you walk"
        message={`A Serious Alarm has no Snooze or Stop. It rings every ${countOf(repeatMinutes, 'minute')} until you walk ${stepGoal} steps, which Sunfetch needs motion access to count.${quota}`}
        confirmLabel="Turn on"
        cancelLabel="Not now"
        onConfirm={turnOn}
        onCancel={() => setExplaining(false)}
      />
    </>
  );
}
