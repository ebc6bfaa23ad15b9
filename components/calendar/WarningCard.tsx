import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { changeSettings } from '@/domain/edits/settings';
import { dismissDamage, dismissMissed } from '@/domain/rings/actions';
import type { Dismissal, Remedy, Warning } from '@/domain/warnings/warning';
import { useEngine } from '@/hooks/engine-provider';
import { type Action, useToast } from '@/hooks/toast-provider';
import { useSave } from '@/hooks/use-save';

const REMEDIES: Record<Remedy, { label: string; route?: Href }> = {
  retry: { label: 'Retry' },
  checkRules: { label: 'Review alarms', route: '/rules' },
  alarmCheck: { label: 'Open Alarm check', route: '/alarm-check' },
  renew: { label: 'Renew', route: '/premium' },
};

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

  function follow(route: Href | undefined): void {
    if (!route) return void retry();
    onLeave?.();
    router.navigate(route);
  }

  function dismiss(what: Dismissal): void {
    if (what === 'lapse')
      void save(changeSettings({ lapseSeen: engine.store.getState().entitlement.lapsedAt }));
    else void engine.act(what === 'missed' ? dismissMissed : dismissDamage);
  }

  return (
    <Notice
      kind={level === 'standing' ? 'warning' : level}
      title={title}
      text={text}
      action={remedy && { label: REMEDIES[remedy].label, onPress: () => follow(REMEDIES[remedy].route) }}
      secondaryAction={secondaryAction}
      onDismiss={dismissal && (() => dismiss(dismissal))}
    />
  );
}
