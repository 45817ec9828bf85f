/** The native configuration that app.json and its plugins produce, computed without a native SDK. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import type { AndroidManifest, ExportedConfig, InfoPlist } from 'expo/config-plugins';

import { darkTheme, lightTheme } from '@/constants/theme';

import withOfflineReleaseManifest from '../plugins/with-offline-release-manifest';
import { createTestServices } from './test-services';

const PROJECT_ROOT = path.join(__dirname, '..');

function runNodeScript(script: string, args: string[]) {
  const output = execFileSync(process.execPath, [require.resolve(script), ...args, '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const config = runNodeScript('expo/bin/cli', ['config', '--type', 'introspect']);

describe('Android', () => {
  const { manifest }: AndroidManifest = config._internal.modResults.android.manifest;

  function listPermissions({ isRemoved }: { isRemoved: boolean }) {
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('declares only the permissions that features and Metro use', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that libraries merge in', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  it('disables cloud backup', () => {
    expect(manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  it.each([
    ['colors', lightTheme.colors.primary],
    ['colorsNight', darkTheme.colors.primary],
  ])("uses the theme's primary colour as the accent in %s", (modName, expectedColor) => {
    const { color } = config._internal.modResults.android[modName].resources;
    expect(color).toContainEqual({ $: { name: 'colorAccent' }, _: expectedColor });
  });

  it('registers the release manifest plugin', () => {
    expect(config.plugins).toContain('./plugins/with-offline-release-manifest');
  });

  // Introspection skips mods that write files, so this test runs the mod itself.
  it('removes INTERNET in the release manifest', async () => {
    const platformProjectRoot = createTestServices().device.rootDirectory;
    const { mods }: ExportedConfig = withOfflineReleaseManifest({
      name: 'Coachmile',
      slug: 'coachmile',
    });
    await mods?.android?.dangerous?.({ modRequest: { platformProjectRoot } } as never);
    const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
    expect(fs.readFileSync(manifestPath, 'utf8')).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />',
    );
  });
});

describe('iOS', () => {
  const infoPlist: InfoPlist = config._internal.modResults.ios.infoPlist;

  it('has no entitlement', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({});
  });

  it('explains only the camera, Face ID and photo permissions', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Coachmile /),
      NSFaceIDUsageDescription: expect.stringMatching(/^Coachmile /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Coachmile /),
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

it.each([
  ['apple', ['expo-text-extractor']],
  [
    'android',
    ['@infinitered/react-native-mlkit-core', '@infinitered/react-native-mlkit-text-recognition'],
  ],
])('links only the offline text recognizer on %s', (platform, expectedPackages) => {
  const { modules } = runNodeScript('expo/bin/autolinking', ['resolve', '--platform', platform]);
  const packageNames: string[] = modules.map(
    (module: { packageName: string }) => module.packageName,
  );
  expect(packageNames.filter((name) => /mlkit|text-extractor/.test(name))).toEqual(
    expectedPackages,
  );
});
