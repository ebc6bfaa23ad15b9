import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { LongGroup } from '@/components/ui/LongGroup';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/hooks/toast-provider';
import { type Licence, licences } from '@/services/licences';

export function LicencesScreen(): ReactElement {
  const [all] = useState(licences);
  const [opened, setOpened] = useState<Licence | null>(null);
  return (
    <Screen title="Licences" scroll={false}>
      <LongGroup
        items={all}
        keyOf={({ name, version }) => `${name}@${version}`}
        renderRow={(entry) => (
          <Row
            title={entry.name}
            subtitle={`${entry.licence} · ${entry.version}`}
            onPress={() => setOpened(entry)}
          />
        )}
      >
        <Footnote>The data, fonts and software that Sunfetch is built on.</Footnote>
      </LongGroup>
      {opened && <LicenceSheet {...opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

function LicenceSheet({
  name,
  copyright,
  text,
  url,
  onClose,
}: Licence & { onClose: () => void }): ReactElement {
  const toast = useToast();
  const link = url && (
    <Button
      label="Read the full licence"
      variant="tonal"
      icon={ExternalLink}
      onPress={() => void openURL(url).catch(() => toast.show(`No browser could open ${url}`))}
    />
  );
  return (
    <Sheet visible title={name} onClose={onClose} footer={link}>
      {copyright ? <Text variant="label">{copyright}</Text> : null}
      <Text selectable variant="detail" tone="muted">
        {text}
      </Text>
    </Sheet>
  );
}
