import notifee, { TriggerType, type Notification, type TimestampTrigger } from '@notifee/react-native';

import { SECOND } from '@/domain/time/dates';
import type { Notifier } from '@/services/device';
import type { AlarmSound, PlannedNotification } from '@/types/notification';

export interface Prepared {
  notification: Notification;
  alarmManager?: TimestampTrigger['alarmManager'];
}

/** The calls that are the same on both platforms. `prepare` also registers whatever the notification names. */
export function notifeeCalls(
  prepare: (planned: PlannedNotification, sound: AlarmSound, scheduled: boolean) => Promise<Prepared>,
): Omit<Notifier, 'limit' | 'loopsSound' | 'wakesApp'> {
  return {
    async schedule(planned, sound) {
      const { notification, alarmManager } = await prepare(planned, sound, true);
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        // iOS drops the fraction, and a snooze that arrived before its time would be removed as stale.
        timestamp: Math.ceil(planned.at / SECOND) * SECOND,
        alarmManager,
      });
    },
    async show(planned, sound) {
      const { notification } = await prepare(planned, sound, false);
      await notifee.displayNotification(notification);
    },
    // Always by id: notifee's cancel-all returns early, and can wipe triggers created after it.
    cancel: (id) => notifee.cancelTriggerNotifications([id]),
    dismiss: (id) => notifee.cancelDisplayedNotification(id),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    async displayedIds() {
      return (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);
    },
  };
}
