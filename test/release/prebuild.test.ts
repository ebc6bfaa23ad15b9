import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { SOUND_IDS } from '@/constants/sounds';

import { npx, scratchCopy } from './expo-tools';

const TIME_SENSITIVE = 'com.apple.developer.usernotifications.time-sensitive';
const CRITICAL = 'com.apple.developer.usernotifications.critical-alerts';
const RESOURCES = 'android/app/src/main/res';

let project;
const read = (path) => readFileSync(join(project, path), 'utf8');
const readPlist = (name) => plist.parse(read(`ios/Sunfetch/${name}`));

beforeAll(() => {
  project = scratchCopy();
  npx(project, ['expo', 'prebuild', '--no-install']);
});

afterAll(() => rmSync(project, { recursive: true, force: true }));

describe('Android', () => {
  let permissions, application;

  beforeAll(async () => {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(project, 'android/app/src/main/AndroidManifest.xml'),
    );
    permissions = Object.fromEntries(
      manifest['uses-permission'].map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $]),
    );
    [application] = manifest.application;
  });

  test('asks for these permissions and no others', () => {
    const kept = Object.keys(permissions).filter((name) => permissions[name]['tools:node'] !== 'remove');
    expect(kept.sort()).toEqual([
      'ACTIVITY_RECOGNITION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(permissions.SCHEDULE_EXACT_ALARM['android:maxSdkVersion']).toBe('32');
  });

  test("notifee's service may ring for as long as an alarm does", () => {
    expect(application.service.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'systemExempted',
        'tools:replace': 'android:foregroundServiceType',
      },
    ]);
  });

  test('the app as a whole is not shown over the lock screen', () => {
    const [{ $ }] = application.activity;
    expect($['android:name']).toBe('.MainActivity');
    expect($['android:showWhenLocked']).toBeUndefined();
  });

  test.each([
    ['android:fullBackupContent', 1],
    ['android:dataExtractionRules', 2],
  ])("%s backs up AsyncStorage's database alone", (attribute, sections) => {
    expect(application.$['android:allowBackup']).toBe('true');
    const rules = read(`${RESOURCES}/${application.$[attribute].slice(1)}.xml`);
    expect(rules.match(/<include .*>/g)).toEqual(
      Array(sections).fill('<include domain="database" path="RKStorage" />'),
    );
  });

  test.each(SOUND_IDS)('the sound %s is a raw resource', (id) => {
    const bytes = (path) => readFileSync(join(project, path));
    expect(bytes(`${RESOURCES}/raw/${id}.wav`).equals(bytes(`assets/sounds/${id}.wav`))).toBe(true);
  });

  test('has the notification icon', () => {
    expect(existsSync(join(project, RESOURCES, 'drawable-xxxhdpi/notification_icon.png'))).toBe(true);
  });

  test("Gradle finds notifee's library, and builds for the versions that the Kotlin module needs", () => {
    const properties = read('android/gradle.properties');
    const [{ url }] = JSON.parse(properties.match(/^android\.extraMavenRepos=(.*)$/m)[1]);
    expect(existsSync(join(project, 'android/app', url, 'app/notifee/core'))).toBe(true);
    expect(properties).toMatch(/^android\.minSdkVersion=27$/m);
  });

  test('the Kotlin module and its lock-screen listener autolink', () => {
    const { modules } = JSON.parse(
      npx(project, ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json']),
    );
    expect(modules.find(({ packageName }) => packageName === 'alarm-stream').projects).toMatchObject([
      {
        modules: [{ classifier: 'expo.modules.alarmstream.AlarmStreamModule' }],
        packages: ['expo.modules.alarmstream.LockScreenPackage'],
      },
    ]);
  });
});

describe('iOS', () => {
  test('asks for motion, and not for the microphone or Face ID', () => {
    const usages = Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'));
    expect(usages.sort()).toEqual(['NSLocalNetworkUsageDescription', 'NSMotionUsageDescription']);
    // The local network is for the development client, which takes it out of a release build.
    expect(read('ios/Sunfetch.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('runs the background task, rings on once locked, and backs up the rules', () => {
    const info = readPlist('Info.plist');
    expect(info.UIBackgroundModes).toContain('processing');
    expect(info.UIBackgroundModes).toContain('audio');
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('adopts the UIScene life cycle that the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(read('ios/Sunfetch/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('copies every sound into the bundle', () => {
    const { files } = IOSConfig.XcodeUtils.getPbxproj(project).pbxResourcesBuildPhaseObj();
    const sounds = files.map(({ comment }) => comment).filter((name) => name.includes('.wav'));
    expect(sounds.sort()).toEqual(SOUND_IDS.map((id) => `${id}.wav in Resources`).sort());
  });

  test('has the critical-alert entitlement only with its build setting', () => {
    expect(readPlist('Sunfetch.entitlements')).toEqual({ [TIME_SENSITIVE]: true });
    npx(project, ['expo', 'prebuild', '--no-install', '--platform', 'ios'], {
      SUNFETCH_CRITICAL_ALERTS: '1',
    });
    expect(readPlist('Sunfetch.entitlements')).toEqual({ [TIME_SENSITIVE]: true, [CRITICAL]: true });
  });
});
