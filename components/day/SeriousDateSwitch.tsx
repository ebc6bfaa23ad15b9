import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactElement, useState } from 'react';

import { overrideLink, sourceEditorLink } from '@/components/navigation/links';
import { SeriousSwitch } from '@/components/serious/SeriousSwitch';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { sourcePhrase } from '@/domain/day/explain';
import { saveOverride, setSeriousDate } from '@/domain/edits/exceptions';
import type { ResolvedDay } from '@/domain/resolution/resolve-day';
import { seriousSource, switchNote } from '@/domain/serious/wording';
import { useAppSettings, useIsPremium } from '@/hooks/use-app-state';
import { usePremiumGate } from '@/hooks/use-premium-gate';
import { useSave } from '@/hooks/use-save';

/** A date cannot undo what its rule says, so there the switch leads to the rule or to an override. */
export function SeriousDateSwitch({ day }: { day: ResolvedDay }): ReactElement {
  const save = useSave();
  const gate = usePremiumGate();
  const premium = useIsPremium();
  const { stepGoal } = useAppSettings();
  const [asking, setAsking] = useState(false);
  const source = seriousSource(day);

  function onChange(serious: boolean): void {
    const confirm = `Serious is ${serious ? 'on' : 'off'}`;
    if (!source) void save(setSeriousDate(day.date, serious), { confirm });
    else if (source.kind === 'override')
      void save(saveOverride({ ...source.override, serious }), { confirm });
    else setAsking(true);
  }

  function answer(then?: () => void): () => void {
    return () => {
      setAsking(false);
      then?.();
    };
  }

  return (
    <>
      <SeriousSwitch
        icon={Footprints}
        title="Serious on this date"
        subtitle={switchNote(day, stepGoal)}
        value={day.seriousFrom !== null}
        onChange={onChange}
      />
      {source && (
        <Dialog
          visible={asking}
          title="A rule makes this date Serious"
          message={`Turn Serious off in ${sourcePhrase(source)}, or for this date alone with ${premium ? 'an' : 'a Premium'} override.`}
          onClose={answer()}
          actions={
            <>
              <Button
                label="Edit the rule"
                onPress={answer(() => router.navigate(sourceEditorLink(source)))}
              />
              <Button
                label="This date only"
                variant="tonal"
                onPress={answer(() => gate('override', () => router.navigate(overrideLink(day.date, 'off'))))}
              />
              <Button label="Cancel" variant="neutral" onPress={answer()} />
            </>
          }
        />
      )}
    </>
  );
}
