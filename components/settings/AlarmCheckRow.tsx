import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { useAlarmChecks } from '@/hooks/use-alarm-checks';

export function AlarmCheckRow(): ReactElement {
  const [worst, ...others] = useAlarmChecks().filter(({ ok }) => !ok);
  const more = others.length > 0 ? `, and ${others.length} more` : '';
  return (
    <Group>
      <Row
        title="Alarm check"
        {...(worst
          ? { icon: ShieldAlert, tint: worst.blocking ? 'error' : 'tertiary', subtitle: worst.title + more }
          : { icon: ShieldCheck, tint: 'success', subtitle: 'Your phone is ready to ring' })}
        onPress={() => router.navigate('/alarm-check')}
      />
    </Group>
  );
}
