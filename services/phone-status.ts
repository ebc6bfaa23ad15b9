import { shallow } from 'zustand/vanilla/shallow';

import type { AlarmAccess, MotionAccess } from '@/types/access';

import { attempt } from './attempt';
import type { Device } from './device';

export interface PhoneStatus {
  access: AlarmAccess;
  motion: MotionAccess;
  displayedIds: string[];
}

/** Until the phone says otherwise, so that an unanswered question never silences an alarm. */
export const ASSUMED_STATUS: PhoneStatus = {
  access: {
    notifications: 'granted',
    exactAlarms: null,
    fullScreen: null,
    silentMode: 'granted',
    alarmVolume: null,
    battery: null,
  },
  motion: 'undetermined',
  displayedIds: [],
};

export async function readPhoneStatus(device: Device, last: PhoneStatus): Promise<PhoneStatus> {
  const [access, motion, displayedIds] = await Promise.all([
    attempt(() => device.access.read(), last.access),
    attempt(() => device.motion.read(), last.motion),
    attempt(() => device.notifier.displayedIds(), last.displayedIds),
  ]);
  return { access: shallow(access, last.access) ? last.access : access, motion, displayedIds };
}
