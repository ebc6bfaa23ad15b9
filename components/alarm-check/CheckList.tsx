import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACE } from '@/constants/scales';
import type { AlarmCheck, CheckTopic } from '@/domain/access/alarm-checks';
import { useCheckFix } from '@/hooks/use-alarm-checks';
import { useLargeText } from '@/hooks/use-large-text';

const ICONS: Record<CheckTopic, Glyph> = {
  notifications: Bell,
  exactAlarms: AlarmClock,
  fullScreen: Smartphone,
  silentMode: Moon,
  alarmVolume: Volume2,
  battery: BatteryMedium,
  scheduling: CalendarDays,
};

export function CheckList({ label, checks }: { label: string; checks: AlarmCheck[] }): ReactElement | null {
  if (checks.length === 0) return null;
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Group>
        {checks.map((check) => (
          <CheckItem key={check.topic} {...check} />
        ))}
      </Group>
    </>
  );
}

function CheckItem({ topic, ok, blocking, title, detail, fix }: AlarmCheck): ReactElement {
  const applyFix = useCheckFix();
  const largeText = useLargeText();
  const problemTint = blocking ? 'error' : 'tertiary';
  return (
    <View>
      <Row
        icon={ICONS[topic]}
        tint={ok ? 'success' : problemTint}
        title={title}
        subtitle={detail}
        trailing={ok && !largeText && <Icon icon={Check} tone="success" />}
      />
      {fix && (
        <Button
          label={fix.label}
          variant="tonal"
          size="small"
          onPress={() => applyFix(fix)}
          style={styles.fix}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fix: { marginHorizontal: SPACE.inset, marginBottom: SPACE.md } });
