import { cpSync, readdirSync } from 'node:fs';
import { basename, join, relative } from 'node:path';

import { IOSConfig, withDangerousMod, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

function soundFiles(projectRoot: string): string[] {
  const folder = join(projectRoot, 'assets/sounds');
  return readdirSync(folder)
    .filter((name) => name.endsWith('.wav'))
    .map((name) => join(folder, name));
}

/** A notification can play only a native resource: res/raw on Android, the bundle's root on iOS. */
const withAlarmSounds: ConfigPlugin = (config) => {
  config = withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      for (const file of soundFiles(projectRoot)) {
        cpSync(file, join(platformProjectRoot, 'app/src/main/res/raw', basename(file)));
      }
      return mod;
    },
  ]);

  return withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    IOSConfig.XcodeUtils.ensureGroupRecursively(mod.modResults, 'Resources');
    for (const file of soundFiles(projectRoot)) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project: mod.modResults,
        groupName: 'Resources',
        filepath: relative(platformProjectRoot, file),
        isBuildFile: true,
      });
    }
    return mod;
  });
};

export default withAlarmSounds;
