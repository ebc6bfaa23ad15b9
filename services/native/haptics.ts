import {
  ImpactFeedbackStyle,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '@/services/device';

const FEELS: Record<Parameters<Haptics['play']>[0], () => Promise<void>> = {
  tick: () => selectionAsync(),
  tap: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  play(feel) {
    FEELS[feel]().catch(console.warn);
  },
};
