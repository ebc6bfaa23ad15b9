import type { AccessTopic, AlarmAccess } from '@/types/access';

import type { PhoneClock } from './clock';
import type { PermissionName, PhoneState } from './state';

/** A question that the system puts to the user: its own prompt, or a page of its Settings app. */
export interface SystemPrompt {
  topic: AccessTopic;
  inSettings: boolean;
  answer(allow: boolean): void;
}

/** Permissions and the system's prompts. With the clock held nobody is there to answer, so none is shown. */
export class Permissions {
  prompts: SystemPrompt[] = [];
  readonly settingsOpened: AccessTopic[] = [];

  constructor(
    private readonly state: PhoneState,
    private readonly clock: PhoneClock,
  ) {}

  read(): AlarmAccess {
    const { platform, permissions, conditions } = this.state;
    const android = platform === 'android';
    const silentMode = android ? 'granted' : permissions.criticalAlerts;
    return {
      notifications: permissions.notifications,
      exactAlarms: android ? permissions.exactAlarms === 'granted' : null,
      fullScreen: android ? permissions.fullScreen === 'granted' : null,
      silentMode: conditions.silentModeSupported ? silentMode : 'unsupported',
      alarmVolume: android ? conditions.alarmVolume : null,
      battery: android ? !conditions.batteryLimited : null,
    };
  }

  set(name: PermissionName, granted: boolean): void {
    const { permissions, platform, pending } = this.state;
    permissions[name] = granted ? 'granted' : 'denied';
    // Android cancels every exact alarm when the access is withdrawn.
    if (name === 'exactAlarms' && !granted && platform === 'android') {
      for (const trigger of pending) trigger.armed = false;
    }
  }

  /** The system asks once. Resolves to false when it can no longer ask. */
  async ask(topic: AccessTopic): Promise<boolean> {
    const name = permissionFor(topic);
    if (!name || this.state.permissions[name] === 'denied') return false;
    if (this.state.permissions[name] === 'granted') return true;
    if (this.clock.isHeld) this.apply(topic, true);
    else await this.show(topic, false);
    return true;
  }

  openSettings(topic: AccessTopic): void {
    this.settingsOpened.push(topic);
    if (!this.clock.isHeld) void this.show(topic, true);
  }

  private show(topic: AccessTopic, inSettings: boolean): Promise<void> {
    return new Promise((resolve) => {
      const answer = (allow: boolean): void => {
        this.apply(topic, allow);
        resolve();
      };
      this.prompts.push({ topic, inSettings, answer });
    });
  }

  private apply(topic: AccessTopic, allow: boolean): void {
    const name = permissionFor(topic);
    if (name) this.set(name, allow);
    else if (topic === 'battery') this.state.conditions.batteryLimited = !allow;
    else if (allow) this.state.conditions.alarmVolume = 1;
  }
}

function permissionFor(topic: AccessTopic): PermissionName | null {
  if (topic === 'alarmVolume' || topic === 'battery') return null;
  return topic === 'silentMode' ? 'criticalAlerts' : topic;
}
