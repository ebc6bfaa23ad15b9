import { router } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';

import { SnoozeRow } from '@/components/editor/SnoozeRow';
import { RegionRow } from '@/components/region/RegionRow';
import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SOUNDS } from '@/constants/sounds';
import { useLocale } from '@/hooks/use-app-state';
import { useSettingsForm } from '@/hooks/use-settings-form';

export function AlarmRows(): ReactElement {
  const { settings, change } = useSettingsForm();
  const { region } = useLocale();
  return (
    <>
      <Group>
        <Row
          icon={Music}
          title="Sound"
          subtitle={SOUNDS[settings.soundId].name}
          onPress={() => router.navigate('/settings/sound')}
        />
        <SwitchRow
          icon={Vibrate}
          title="Vibration"
          value={settings.vibrate}
          onChange={(vibrate) => change({ vibrate })}
        />
        <RegionRow region={region} onPress={() => router.navigate('/settings/region')} />
        <SnoozeRow
          title="Default snooze"
          value={{ snoozeMinutes: settings.defaultSnoozeMinutes, snoozeCount: settings.defaultSnoozeCount }}
          onChange={({ snoozeMinutes, snoozeCount }) => {
            if (snoozeMinutes !== undefined) change({ defaultSnoozeMinutes: snoozeMinutes });
            if (snoozeCount !== undefined) change({ defaultSnoozeCount: snoozeCount });
          }}
        />
      </Group>
      <Footnote>New rules start with the default snooze. Saved rules keep their own.</Footnote>
    </>
  );
}
