import notifee, {
  AuthorizationStatus,
  IOSNotificationSetting,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';

import type { Access } from '@/services/device';
import type { AlarmAccess, Permission } from '@/types/access';

const { ENABLED, DISABLED } = IOSNotificationSetting;

/** Notifications that are allowed but may not sound wake nobody, so they count as denied. */
function notificationsOf({ authorizationStatus, ios }: NotificationSettings): Permission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  const audible = ios.sound === ENABLED || ios.criticalAlert === ENABLED;
  return authorizationStatus === AuthorizationStatus.AUTHORIZED && audible ? 'granted' : 'denied';
}

function silentModeOf({ ios }: NotificationSettings, entitled: boolean): AlarmAccess['silentMode'] {
  if (ios.criticalAlert === ENABLED) return 'granted';
  if (!entitled) return 'unsupported';
  // iOS calls the setting "not supported" until the app has asked for it.
  return ios.criticalAlert === DISABLED ? 'denied' : 'undetermined';
}

/** `entitled` says whether the build has Apple's critical-alert entitlement. */
export function createIosAccess(entitled: boolean): Access {
  async function read(): Promise<AlarmAccess> {
    const settings = await notifee.getNotificationSettings();
    return {
      notifications: notificationsOf(settings),
      silentMode: silentModeOf(settings, entitled),
      exactAlarms: null,
      fullScreen: null,
      alarmVolume: null,
      battery: null,
    };
  }

  return {
    read,
    async request(topic) {
      const state = (await read())[topic];
      if (state === 'undetermined') {
        await notifee.requestPermission({ badge: false, carPlay: false, criticalAlert: entitled });
      } else if (state === 'denied') {
        await Linking.openSettings();
      }
    },
    openSettings: () => Linking.openSettings(),
  };
}
