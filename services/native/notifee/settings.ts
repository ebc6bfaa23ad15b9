import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';

export async function exactAlarmsAllowed(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export async function criticalAlertsAllowed(): Promise<boolean> {
  const { ios } = await notifee.getNotificationSettings();
  return ios.criticalAlert === IOSNotificationSetting.ENABLED;
}

export async function notificationsAllowed(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}
