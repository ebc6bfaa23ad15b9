import notifee from '@notifee/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { alarmStream } from '@/modules/alarm-stream';
import { attempt, succeeds } from '@/services/attempt';
import type { Access, KeyValueStore } from '@/services/device';
import type { AccessTopic, Permission } from '@/types/access';

import { alarmChannelBlocked } from './channels';
import { exactAlarmsAllowed, notificationsAllowed } from './settings';

/** Android reports "never asked" and "refused" alike, so the app remembers that it asked. */
const ASKED_KEY = 'sunfetch.notificationsAsked';
const FIRST_VERSION_WITH_PROMPT = 33;

/** Plain Android lets an alarm clock through its battery saving. Other makers' versions may not. */
async function makerMayStopApp(): Promise<boolean> {
  if (!(await notifee.isBatteryOptimizationEnabled())) return false;
  return (await notifee.getPowerManagerInfo()).manufacturer?.toLowerCase() !== 'google';
}

async function openBatterySettings(): Promise<void> {
  if ((await alarmStream?.status())?.backgroundRestricted) return Linking.openSettings();
  const { activity } = await notifee.getPowerManagerInfo();
  if (activity && !(await notifee.isBatteryOptimizationEnabled())) return notifee.openPowerManagerSettings();
  return notifee.openBatteryOptimizationSettings();
}

function openSettings(topic: AccessTopic): Promise<void> {
  switch (topic) {
    case 'notifications':
      return notifee.openNotificationSettings();
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'fullScreen':
      return alarmStream?.openFullScreenSettings() ?? Linking.openSettings();
    case 'silentMode':
    case 'alarmVolume':
      return Linking.sendIntent('android.settings.SOUND_SETTINGS');
    case 'battery':
      return openBatterySettings();
    case 'motion':
      return Linking.openSettings();
  }
}

export function createAndroidAccess(storage: KeyValueStore): Access {
  const hasPrompt = Number(Platform.Version) >= FIRST_VERSION_WITH_PROMPT;
  // Failing storage must not keep the user from the prompt.
  const wasAsked = (): Promise<boolean> => attempt(() => storage.get(ASKED_KEY).then(Boolean), false);

  async function readNotifications(): Promise<Permission> {
    if (await notificationsAllowed()) return (await alarmChannelBlocked()) ? 'denied' : 'granted';
    return hasPrompt && !(await wasAsked()) ? 'undetermined' : 'denied';
  }

  async function requestNotifications(): Promise<void> {
    if ((await readNotifications()) === 'granted') return;
    if (!hasPrompt || (await notificationsAllowed())) return openSettings('notifications');

    const askedBefore = await wasAsked();
    const answer = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    await succeeds(() => storage.set(ASKED_KEY, 'yes'));
    if (askedBefore && answer === 'never_ask_again') await openSettings('notifications');
  }

  return {
    async read() {
      const [notifications, exactAlarms, mayBeStopped, status] = await Promise.all([
        readNotifications(),
        exactAlarmsAllowed(),
        makerMayStopApp(),
        alarmStream?.status(),
      ]);
      return {
        notifications,
        exactAlarms,
        fullScreen: status?.fullScreen ?? null,
        silentMode: status ? 'granted' : 'unsupported',
        alarmVolume: status?.alarmVolume ?? null,
        battery: !mayBeStopped && !status?.backgroundRestricted,
      };
    },
    request: (topic) => (topic === 'notifications' ? requestNotifications() : openSettings(topic)),
    openSettings,
  };
}
