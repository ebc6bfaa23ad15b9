import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const REVOCABLE = 'android.permission.SCHEDULE_EXACT_ALARM';

/** From Android 13 an alarm clock is granted exact alarms at install. Only Android 12 needs notifee's permission. */
const withExactAlarms: ConfigPlugin = (config) => {
  config = AndroidConfig.Permissions.withPermissions(config, ['android.permission.USE_EXACT_ALARM']);

  return withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const others = manifest['uses-permission']?.filter(({ $ }) => $['android:name'] !== REVOCABLE) ?? [];
    const $ = { 'android:name': REVOCABLE, 'android:maxSdkVersion': '32', 'tools:node': 'replace' };
    manifest['uses-permission'] = [...others, { $ }];
    return mod;
  });
};

export default withExactAlarms;
