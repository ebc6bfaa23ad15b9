import notifee, { EventType, type Event } from '@notifee/react-native';

import type { NotificationEvent } from '@/services/device';

import { alarmIn } from './android-content';
import { isButton } from './buttons';
import { handSoundToPlayer, holdService, showAgainIfRinging, showWithoutService } from './ring-service';

/** Null for the rest, such as "trigger created": answering that with a new plan would never end. */
function actionOf({ type, detail }: Event): NotificationEvent['action'] | null {
  const button = detail.pressAction?.id;
  switch (type) {
    case EventType.DELIVERED:
      return 'delivered';
    case EventType.DISMISSED:
      return 'dismissed';
    case EventType.PRESS:
    case EventType.ACTION_PRESS:
      return isButton(button) ? button : 'press';
    default:
      return null;
  }
}

/** Call from the entry file: a closed app that is started for an event loads no screen. */
export function listenToNotifications(listener: (event: NotificationEvent) => Promise<void>): void {
  async function handle(event: Event): Promise<void> {
    const { notification } = event.detail;
    if (!notification?.id) return;
    const alarm = alarmIn(notification);
    if (alarm && event.type === EventType.FG_ALREADY_EXIST) return showWithoutService(alarm);

    const action = actionOf(event);
    // A quiet copy is the adapter's own doing, and no news to the engine.
    if (!action || (action === 'delivered' && alarm?.quiet)) return;

    const heard = listener({ id: notification.id, action });
    await Promise.allSettled([heard, alarm && action === 'delivered' && handSoundToPlayer()]);
    if (alarm && action === 'dismissed') await showAgainIfRinging(alarm);
  }

  // Android ends a headless task only when its promise resolves.
  const onEvent = (event: Event): Promise<void> => handle(event).catch(console.warn);
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  // "Delivered" can arrive before the service has put its notification up, so both take another look.
  notifee.registerForegroundService(async ({ id = '' }) => {
    await Promise.allSettled([holdService(id), listener({ id, action: 'delivered' }), handSoundToPlayer()]);
  });
}
