import type { IOSNotificationCategory } from '@notifee/react-native';

import type { PlannedNotification } from '@/types/notification';

export const BUTTON_TITLES = { snooze: 'Snooze', stop: 'Stop', walk: 'Start walking' } as const;

export const BUTTON_SETS = {
  snoozable: ['snooze', 'stop'],
  final: ['stop'],
  serious: ['walk'],
} as const;

export function buttonSetOf({ serious, canSnooze }: PlannedNotification): keyof typeof BUTTON_SETS {
  if (serious) return 'serious';
  return canSnooze ? 'snoozable' : 'final';
}

export function isButton(id: string | undefined): id is keyof typeof BUTTON_TITLES {
  return Object.keys(BUTTON_TITLES).some((button) => button === id);
}

/** Every button opens the app, because iOS may suspend it in the background before a snooze is scheduled. */
export function iosCategories(): IOSNotificationCategory[] {
  return Object.entries(BUTTON_SETS).map(([id, buttons]) => ({
    id,
    actions: buttons.map((button) => ({ id: button, title: BUTTON_TITLES[button], foreground: true })),
  }));
}
