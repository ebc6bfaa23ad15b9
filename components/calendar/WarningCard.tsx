import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Action } from '@/components/ui/action';
import { Notice } from '@/components/ui/Notice';
import { changeSettings } from '@/domain/edits/settings';
import { dismissDamage, dismissMissed } from '@/domain/rings/actions';
import type { Dismissal, Remedy, Warning } from '@/domain/warnings/warning';
import { useEngine } from '@/hooks/engine-provider';
import { useToast } from '@/hooks/toast-provider';
import { useSave } from '@/hooks/use-save';

interface WarningCardProps {
  warning: Warning;
  secondaryAction?: Action;
  /** Called before it opens another screen. */
  onLeave?: () => void;
}

export function WarningCard({ warning, secondaryAction, onLeave }: WarningCardProps): ReactElement {
  const { level, title, text, remedy, dismissal } = warning;
  const engine = useEngine();
  const toast = useToast();
  const save = useSave();

  async function retry(): Promise<void> {
    toast.dismiss();
    await engine.refresh();
    const { unreadable, saveFailed } = engine.store.getState();
    if (unreadable.length > 0 || saveFailed) toast.show("That didn't work. Restarting your phone may help.");
  }

  function open(route: Href): void {
    onLeave?.();
    router.navigate(route);
  }

  function dismiss(what: Dismissal): void {
    if (what === 'lapse')
      void save(changeSettings({ lapseSeen: engine.store.getState().entitlement.lapsedAt }));
    else void engine.act(what === 'missed' ? dismissMissed : dismissDamage);
  }

  const remedies: Record<Remedy, Action> = {
    retry: { label: 'Retry', onPress: () => void retry() },
    checkRules: { label: 'Review alarms', onPress: () => open('/rules') },
    alarmCheck: { label: 'Alarm check', onPress: () => open('/alarm-check') },
    allowMotion: { label: 'Allow motion', onPress: () => void engine.device.access.openSettings('motion') },
    renew: { label: 'Renew', onPress: () => open('/premium') },
  };

  return (
    <Notice
      kind={level === 'standing' ? 'warning' : level}
      title={title}
      text={text}
      action={remedy && remedies[remedy]}
      secondaryAction={secondaryAction}
      onDismiss={dismissal && (() => dismiss(dismissal))}
    />
  );
}
