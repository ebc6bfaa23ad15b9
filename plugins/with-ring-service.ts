import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE = 'app.notifee.core.ForegroundService';

/**
 * Notifee declares a short service, which Android ends after three minutes and which may not play audio.
 * "systemExempted" is the type that Android offers to alarm clocks.
 */
const withRingService: ConfigPlugin = (config) => {
  config = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
  ]);

  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE) ?? [];
    const $ = {
      'android:name': SERVICE,
      'android:foregroundServiceType': 'systemExempted',
      'tools:replace': 'android:foregroundServiceType',
    };
    application.service = [...others, { $ }];
    return mod;
  });
};

export default withRingService;
