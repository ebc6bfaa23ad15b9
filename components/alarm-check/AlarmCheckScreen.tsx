import Power from 'lucide-react-native/icons/power';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { CheckList } from '@/components/alarm-check/CheckList';
import { TestAlarm } from '@/components/alarm-check/TestAlarm';
import { Verdict } from '@/components/alarm-check/Verdict';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useEngine } from '@/hooks/engine-provider';
import { useAlarmChecks } from '@/hooks/use-alarm-checks';

/** What no app can get round. */
const PLATFORM_LIMITS = {
  android: {
    icon: Power,
    title: 'Unlock after a restart',
    subtitle: 'Nothing rings between a reboot and the first unlock, so avoid overnight updates.',
  },
  ios: {
    icon: Volume2,
    title: 'Keep the volume up',
    subtitle:
      'With Sunfetch open, alarms use the media volume. Closed, they use the ringer volume unless critical alerts are on.',
  },
};

export function AlarmCheckScreen(): ReactElement {
  const { platform } = useEngine().device;
  const checks = useAlarmChecks();
  const problems = checks.filter(({ ok }) => !ok);

  return (
    <Screen title="Alarm check" footer={<TestAlarm />}>
      <Verdict problems={problems} />
      <CheckList label="Needs attention" checks={problems} />
      <CheckList label="Working" checks={checks.filter(({ ok }) => ok)} />
      <SectionLabel>Good to know</SectionLabel>
      <Group>
        <Row {...PLATFORM_LIMITS[platform]} tint="neutral" />
      </Group>
    </Screen>
  );
}
