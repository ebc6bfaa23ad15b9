import { AlarmType } from '@notifee/react-native';

import { alarmStream } from '@/modules/alarm-stream';
import type { Notifier } from '@/services/device';
import { isAlarm, type AlarmSound, type PlannedNotification } from '@/types/notification';

import { androidAlarm, androidNotice } from './android-content';
import { alarmChannel, createChannels } from './channels';
import { notifeeCalls, type Prepared } from './notifier';
import { removeDisplayed, serviceHolderId } from './ring-service';
import { exactAlarmsAllowed } from './settings';

function alarmType(planned: PlannedNotification, exact: boolean): AlarmType {
  // Without the permission notifee arms nothing for an exact type, and says nothing. Late is better.
  if (!exact) return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  // An alarm-clock trigger shows as the phone's next alarm, which a reminder must not.
  return isAlarm(planned) ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export function createAndroidNotifier(): Notifier {
  const channels = new Set<string>();

  async function prepare(
    planned: PlannedNotification,
    sound: AlarmSound,
    scheduled: boolean,
  ): Promise<Prepared> {
    if (!channels.has(alarmChannel(sound))) {
      await createChannels(sound);
      channels.add(alarmChannel(sound));
    }
    const exact = await exactAlarmsAllowed();
    // Only an exact trigger may start a service from the background. Follow-ups and repeats never ask
    // for it, because notifee drops a notification that wants the service while another holds it.
    const opensRing = planned.kind === 'ring' || planned.kind === 'snooze';
    const service = alarmStream !== null && scheduled && exact && opensRing;
    return {
      notification: isAlarm(planned)
        ? androidAlarm({ planned, sound, service, quiet: false })
        : androidNotice(planned),
      alarmManager: { type: alarmType(planned, exact) },
    };
  }

  const calls = notifeeCalls(prepare);
  return {
    ...calls,
    limit: 50,
    loopsSound: true,
    wakesApp: true,
    dismiss: removeDisplayed,
    async displayedIds() {
      const ids = await calls.displayedIds();
      const holder = serviceHolderId();
      return holder && !ids.includes(holder) ? [...ids, holder] : ids;
    },
  };
}
