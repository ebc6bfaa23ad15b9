import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { alarmStream, CLOCK_CHANGE_TASK } from '@/modules/alarm-stream';

const DAILY_TASK = 'daily-refresh';
/** Only a lower bound, so half a day makes it likely that one run falls in each day. */
const INTERVAL_MINUTES = 12 * 60;
const REVIVE_MS = 5_000;

/** Runs `refresh` with the app closed: daily when the phone allows it, and on Android at a zone or clock change. */
export function refreshInBackground(refresh: () => Promise<void>): void {
  AppRegistry.registerHeadlessTask(CLOCK_CHANGE_TASK, () => refresh);

  defineTask(DAILY_TASK, async () => {
    await refresh();
    // Two seconds after this task Expo shuts JavaScript down and leaves the process alive. Notifee starts
    // JavaScript only once in a process, so the next ring's events, Stop included, would reach nobody.
    await alarmStream?.reviveJavaScript(REVIVE_MS);
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(DAILY_TASK, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
