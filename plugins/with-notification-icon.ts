import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** The status-bar icon. 96 pixels is 24 dp at the highest density, and Android scales it down for the rest. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      cpSync(
        join(mod.modRequest.projectRoot, 'assets/images/notification-icon.png'),
        join(mod.modRequest.platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return mod;
    },
  ]);

export default withNotificationIcon;
