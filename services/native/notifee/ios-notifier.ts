import notifee, { type NotificationIOS } from '@notifee/react-native';

import type { Notifier } from '@/services/device';
import { isAlarm, type AlarmSound, type PlannedNotification } from '@/types/notification';

import { buttonSetOf, iosCategories } from './buttons';
import { notifeeCalls, type Prepared } from './notifier';
import { criticalAlertsAllowed } from './settings';

function alarmOptions(planned: PlannedNotification, sound: AlarmSound, critical: boolean): NotificationIOS {
  return {
    categoryId: buttonSetOf(planned),
    threadId: 'alarms',
    sound: `${sound.soundId}.wav`,
    interruptionLevel: critical ? 'critical' : 'timeSensitive',
    ...(critical && { critical, criticalVolume: 1 }),
    // An open app shows Ringing and plays too, but at media volume, which may be zero and only the user can raise.
    foregroundPresentationOptions: { sound: true, banner: false, badge: false, list: true },
  };
}

export function createIosNotifier(): Notifier {
  let hasCategories = false;

  async function prepare(planned: PlannedNotification, sound: AlarmSound): Promise<Prepared> {
    if (!hasCategories) {
      await notifee.setNotificationCategories(iosCategories());
      hasCategories = true;
    }
    const { id, title, body } = planned;
    const ios = isAlarm(planned)
      ? alarmOptions(planned, sound, await criticalAlertsAllowed())
      : { sound: 'default' };
    return { notification: { id, title, body, ios } };
  }

  return { ...notifeeCalls(prepare), limit: 64, loopsSound: false, wakesApp: false };
}
