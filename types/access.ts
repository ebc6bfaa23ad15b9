export type Permission = 'granted' | 'denied' | 'undetermined';

export type MotionAccess = Permission | 'unavailable';

/** What decides whether an alarm is heard. Null means that the platform has no such thing, or cannot say. */
export interface AlarmAccess {
  notifications: Permission;
  exactAlarms: boolean | null;
  fullScreen: boolean | null;
  /**
   * Whether a closed app sounds on a muted phone: critical alerts on iOS, the alarm stream on Android.
   * "unsupported" is a build without the entitlement or the native module, which no setting can fix.
   */
  silentMode: Permission | 'unsupported';
  /** From 0 to 1. */
  alarmVolume: number | null;
  /** False where the phone's battery saving may stop the app. */
  battery: boolean | null;
}

export type AccessTopic = keyof AlarmAccess | 'motion';
