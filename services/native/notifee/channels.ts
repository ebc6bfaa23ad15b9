import notifee, { AndroidImportance } from '@notifee/react-native';

import { VIBRATION } from '@/constants/ring-style';
import { SOUNDS } from '@/constants/sounds';
import { alarmStream } from '@/modules/alarm-stream';
import type { AlarmSound } from '@/types/notification';

// Android fixes a channel's sound and vibration when it is made, so changing either takes a new id.
export const REMINDER_CHANNEL = 'reminders-v1';
export const QUIET_CHANNEL = 'ringing-v1';

export function alarmChannel({ soundId, vibrate }: AlarmSound): string {
  return `${alarmStream ? 'alarm' : 'ringer'}-${soundId}-${vibrate ? 'vibrating' : 'still'}-v1`;
}

export async function createChannels(sound: AlarmSound): Promise<void> {
  const id = alarmChannel(sound);
  const name = `Alarms: ${SOUNDS[sound.soundId].name}${sound.vibrate ? ' with vibration' : ''}`;

  if (alarmStream) {
    await alarmStream.createChannel(id, name, sound.soundId, sound.vibrate ? VIBRATION : null);
  } else {
    // Notifee's channels follow the ringer, so this one is silent on a muted phone.
    await notifee.createChannel({
      id,
      name,
      importance: AndroidImportance.HIGH,
      sound: sound.soundId,
      vibration: sound.vibrate,
    });
  }
  await notifee.createChannels([
    {
      id: QUIET_CHANNEL,
      name: 'Ringing alarm',
      description: 'The buttons of an alarm while Sunfetch plays its sound.',
      importance: AndroidImportance.HIGH,
      vibration: false,
    },
    { id: REMINDER_CHANNEL, name: 'Reminders and notices', sound: 'default' },
  ]);
}

/** Whether the user has switched off a channel that alarms are posted on. */
export async function alarmChannelBlocked(): Promise<boolean> {
  const channels = await notifee.getChannels();
  return channels.some(({ id, blocked }) => blocked && id !== REMINDER_CHANNEL);
}
