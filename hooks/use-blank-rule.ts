import { useState } from 'react';

import { blankRule } from '@/domain/rules/draft';
import { useEngine } from '@/hooks/engine-provider';
import type { SimpleRule } from '@/types/rule';

/** Its id lasts as long as the component, so saving twice makes one rule. */
export function useBlankRule(): SimpleRule {
  const { device, store } = useEngine();
  return useState(() => blankRule(device.newId(), device.clock.now(), store.getState().data.settings))[0];
}
