import type { ReactElement } from 'react';

import { PremiumSettingsRows } from '@/components/premium/PremiumSettingsRows';
import { AboutRows } from '@/components/settings/AboutRows';
import { AlarmCheckRow } from '@/components/settings/AlarmCheckRow';
import { AlarmRows } from '@/components/settings/AlarmRows';
import { DisplayRows } from '@/components/settings/DisplayRows';
import { SeriousRows } from '@/components/settings/SeriousRows';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <AlarmCheckRow />
      <SectionLabel>Alarms</SectionLabel>
      <AlarmRows />
      <SectionLabel>Serious Alarm</SectionLabel>
      <SeriousRows />
      <SectionLabel>Display</SectionLabel>
      <DisplayRows />
      <SectionLabel>Premium</SectionLabel>
      <PremiumSettingsRows />
      <SectionLabel>About</SectionLabel>
      <AboutRows />
    </Screen>
  );
}
