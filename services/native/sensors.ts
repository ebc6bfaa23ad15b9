import { Accelerometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Motion } from '@/services/device';
import type { MotionAccess } from '@/types/access';

async function motionAccess(permission: () => Promise<Pedometer.PermissionResponse>): Promise<MotionAccess> {
  return (await Pedometer.isAvailableAsync()) ? (await permission()).status : 'unavailable';
}

export const motion: Motion = {
  read: () => motionAccess(Pedometer.getPermissionsAsync),
  request: () => motionAccess(Pedometer.requestPermissionsAsync),

  watchSteps(onTotal) {
    // Android's count opens at 1 before any step is taken.
    const opening = Platform.OS === 'android' ? 1 : 0;
    const subscription = Pedometer.watchStepCount(({ steps }) => onTotal(Math.max(0, steps - opening)));
    return () => subscription.remove();
  },

  async stepsBetween(from, to) {
    if (Platform.OS === 'android') return null;
    // The library throws on a reversed span, which a clock that was set back gives.
    if (to <= from) return 0;
    return (await Pedometer.getStepCountAsync(new Date(from), new Date(to))).steps;
  },

  watchAcceleration(onSample) {
    Accelerometer.setUpdateInterval(200);
    const subscription = Accelerometer.addListener(({ x, y, z }) => onSample(Math.hypot(x, y, z)));
    return () => subscription.remove();
  },
};
