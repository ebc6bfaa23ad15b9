import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { useAppParts } from '@/hooks/engine-provider';
import { useIsPremium, useToday } from '@/hooks/use-app-state';
import type { LocalDate } from '@/types/fields';

/** The ad for free users. One that fails to load gives up its space, and is tried again the next day. */
export function BannerSlot(): ReactElement | null {
  const { AdBanner } = useAppParts();
  const premium = useIsPremium();
  const today = useToday();
  const [failedOn, setFailedOn] = useState<LocalDate | null>(null);
  const onFailed = useCallback(() => setFailedOn(today), [today]);
  if (!AdBanner || premium || failedOn === today) return null;

  return (
    <View testID="ad-banner">
      <AdBanner onFailed={onFailed} />
    </View>
  );
}
