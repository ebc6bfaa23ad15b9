import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { changeSettings } from '@/domain/edits/settings';
import { useSave } from '@/hooks/use-save';

export function OnboardingScreen(): ReactElement {
  const save = useSave();
  return (
    <Screen
      footer={<Button label="Get started" onPress={() => void save(changeSettings({ onboarded: true }))} />}
    >
      <EmptyState
        pose="standing"
        title="Welcome to Sunfetch"
        text="Set your alarms once, and see every morning on a calendar."
      />
    </Screen>
  );
}
