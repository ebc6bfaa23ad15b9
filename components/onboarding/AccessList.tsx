import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Group } from '@/components/ui/Group';
import type { Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { AccessStep, StepTopic } from '@/domain/access/access-steps';

const ICONS: Record<StepTopic, Glyph> = {
  notifications: Bell,
  exactAlarms: AlarmClock,
  fullScreen: Smartphone,
  silentMode: Volume2,
};

interface AccessListProps {
  steps: AccessStep[];
  onAsk: (topic: StepTopic) => void;
}

/** Why each kind of access is wanted and how it stands, with a second chance after a refusal. */
export function AccessList({ steps, onAsk }: AccessListProps): ReactElement {
  return (
    <Group>
      {steps.map(({ topic, state, title, detail, ask }) => (
        <Row
          key={topic}
          testID={`access-${topic}`}
          icon={state === 'off' ? TriangleAlert : ICONS[topic]}
          tint={state === 'off' ? 'tertiary' : 'primary'}
          title={title}
          subtitle={detail}
          {...(state === 'allowed' && { badge: <Badge label="OK" icon={Check} tint="success" /> })}
          {...(state === 'off' &&
            ask && { badge: <Badge label="Allow" tint="primary" />, onPress: () => onAsk(topic) })}
        />
      ))}
    </Group>
  );
}
