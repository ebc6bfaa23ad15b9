import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';

import { COLORS } from '@/constants/colors';
import { RING_LIMIT_MS } from '@/constants/ring-style';
import type { AlarmSound, PlannedNotification } from '@/types/notification';

import { BUTTON_SETS, BUTTON_TITLES, buttonSetOf } from './buttons';
import { alarmChannel, QUIET_CHANNEL, REMINDER_CHANNEL } from './channels';

/** All that is needed to post an alarm again. It travels in the notification's own data. */
export interface AndroidAlarm {
  planned: PlannedNotification;
  sound: AlarmSound;
  /** Whether it holds the foreground service. */
  service: boolean;
  /** Whether the app's player is making the sound in its place. */
  quiet: boolean;
}

/** Notifee hands titles and bodies to Android's HTML parser. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');
}

export function androidNotice({ id, title, body }: PlannedNotification): Notification {
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: REMINDER_CHANNEL,
      smallIcon: 'notification_icon',
      color: COLORS.light.primary,
      pressAction: { id: 'default' },
      showTimestamp: true,
      style: body ? { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) } : undefined,
    },
  };
}

export function androidAlarm(alarm: AndroidAlarm): Notification {
  const { planned, sound, service, quiet } = alarm;
  const notice = androidNotice(planned);
  return {
    ...notice,
    data: { alarm: JSON.stringify(alarm) },
    android: {
      ...notice.android,
      channelId: quiet ? QUIET_CHANNEL : alarmChannel(sound),
      category: AndroidCategory.ALARM,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      fullScreenAction: { id: 'default' },
      asForegroundService: service,
      loopSound: !quiet,
      onlyAlertOnce: quiet,
      ongoing: true,
      autoCancel: false,
      // A quiet copy keeps its buttons up for as long as the player sounds.
      timeoutAfter: quiet ? undefined : RING_LIMIT_MS,
      actions: BUTTON_SETS[buttonSetOf(planned)].map((id) => ({
        title: BUTTON_TITLES[id],
        pressAction: { id, launchActivity: id === 'walk' ? 'default' : undefined },
      })),
    },
  };
}

export function alarmIn({ data }: Notification): AndroidAlarm | null {
  return typeof data?.alarm === 'string' ? (JSON.parse(data.alarm) as AndroidAlarm) : null;
}
