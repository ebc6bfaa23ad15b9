import Constants from 'expo-constants';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';

const PAGES = [
  { icon: Hand, title: 'Privacy', href: '/settings/privacy' },
  { icon: FileText, title: 'Terms', href: '/settings/terms' },
  { icon: Scale, title: 'Licences', href: '/settings/licences' },
] as const;

export function AboutRows(): ReactElement {
  return (
    <Group>
      {PAGES.map(({ href, ...page }) => (
        <Row key={href} {...page} tint="neutral" onPress={() => router.navigate(href)} />
      ))}
      <Row icon={Info} tint="neutral" title="Version" value={Constants.expoConfig?.version} />
    </Group>
  );
}
