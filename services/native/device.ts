import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { alarmStream } from '@/modules/alarm-stream';
import type { Device } from '@/services/device';

import { createAlarmSpeaker } from './alarm-speaker';
import { storage } from './async-storage';
import { createAudioSpeaker } from './audio';
import { createDisplay } from './display';
import { haptics } from './haptics';
import { clock, locale } from './localization';
import { createAndroidAccess } from './notifee/android-access';
import { createAndroidNotifier } from './notifee/android-notifier';
import { createIosAccess } from './notifee/ios-access';
import { createIosNotifier } from './notifee/ios-notifier';
import { secureStorage } from './secure-store';
import { motion } from './sensors';

function platformParts(): Pick<Device, 'platform' | 'notifier' | 'access'> {
  if (Platform.OS === 'android') {
    return { platform: 'android', notifier: createAndroidNotifier(), access: createAndroidAccess(storage) };
  }
  const entitled = Constants.expoConfig?.extra?.criticalAlerts === true;
  return { platform: 'ios', notifier: createIosNotifier(), access: createIosAccess(entitled) };
}

export function createNativeDevice(): Device {
  return {
    ...platformParts(),
    clock,
    storage,
    secureStorage,
    motion,
    speaker: alarmStream ? createAlarmSpeaker(alarmStream) : createAudioSpeaker(),
    display: createDisplay(),
    haptics,
    locale,
    newId: randomUUID,
  };
}
