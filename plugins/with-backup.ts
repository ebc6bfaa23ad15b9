import { cpSync } from 'node:fs';
import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

/**
 * Puts the user's rules in the phone's own backup. Android gets nothing else: the secure store's key
 * stays on the old phone, and a restored list of notifee's triggers would name alarms that are not armed.
 */
const withBackup: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

  return withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      cpSync(join(projectRoot, 'plugins/backup-rules'), join(platformProjectRoot, 'app/src/main/res/xml'), {
        recursive: true,
      });
      return mod;
    },
  ]);
};

export default withBackup;
