import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Where a link leads when what it names does not exist. */
export function MissingScreen({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        title={title}
        text={text}
        action={{ label: 'Go to the Calendar', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
