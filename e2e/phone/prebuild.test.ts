// Generates the Android and iOS projects, which needs neither SDK, and reads what they declare.
import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import { beforeAll, expect, test } from 'vitest';

import { APP, expo, inTemporaryFolder } from './support/expo';

const { AndroidConfig, IOSConfig, XML } = configPlugins;

let printed, info, entitlements, manifest, styles, libraryManifests;

const readPlist = async (file) => plist.parse(await readFile(file, 'utf8'));

/** Gradle merges the manifest of each linked library into the app's. */
async function manifestsOfLibraries() {
  const { dependencies } = JSON.parse(await readFile(path.join(APP, 'package.json'), 'utf8'));
  const files = [...Object.keys(dependencies), 'expo-modules-core']
    .map((name) => path.join(APP, '../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(files.map((file) => XML.readXMLAsync({ path: file })));
}

beforeAll(() =>
  inTemporaryFolder(async (copy) => {
    for (const name of ['app.config.ts', 'package.json', 'assets']) {
      await cp(path.join(APP, name), path.join(copy, name), { recursive: true });
    }
    await symlink(path.join(APP, '../node_modules'), path.join(copy, 'node_modules'));
    printed = await expo(['prebuild', '--no-install'], copy);

    info = await readPlist(IOSConfig.Paths.getInfoPlistPath(copy));
    entitlements = await readPlist(IOSConfig.Entitlements.getEntitlementsPath(copy));
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      await AndroidConfig.Paths.getAndroidManifestAsync(copy),
    );
    const values = path.join(copy, 'android/app/src/main/res/values');
    styles = await readFile(path.join(values, 'styles.xml'), 'utf8');
    styles += await readFile(path.join(values, 'strings.xml'), 'utf8');
    libraryManifests = await manifestsOfLibraries();
  }),
);

test('prebuild finishes with no warning', () => {
  expect(printed).toContain('Finished prebuild');
  // Expo marks each plugin's warning with a guillemet.
  expect(printed).not.toMatch(/»|warn|⚠/i);
});

test('iOS has a scene to launch in, the dark look and the shop’s links', () => {
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
    'UIWindowSceneSessionRoleApplication',
  );
  expect(info.UIUserInterfaceStyle).toBe('Dark');
  expect(info.RCTRootViewBackgroundColor).toBe(0xff1c1410);
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('showroom');
  expect(info.UIBackgroundModes).toContain('processing');
});

test('iOS asks, in Arabic, for the camera and the photos and for nothing else', () => {
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked) expect(info[key]).toMatch(/^\p{Script=Arabic}/u);
  expect(Object.keys(entitlements)).toEqual([]);
});

test('Android opens dark, and makes room for the keyboard', () => {
  expect(styles).toMatch(/expo_system_ui_user_interface_style[^>]*>dark</);
  expect(styles).toContain('android:windowBackground');
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  expect(activity.$['android:windowSoftInputMode']).toBe('adjustResize');
});

test('Android holds only the permissions that the app uses', () => {
  const declared = [manifest, ...libraryManifests]
    .flatMap((one) => one.manifest?.['uses-permission'] ?? [])
    .map(({ $ }) => ({ name: $['android:name'].split('.').pop(), removed: $['tools:node'] }));
  const removed = declared.filter((one) => one.removed === 'remove').map(({ name }) => name);
  const held = new Set(declared.map(({ name }) => name).filter((name) => !removed.includes(name)));
  expect([...held].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    // NetInfo reads the kind of network.
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    // The background poll carries on after a restart.
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    // The camera, up to Android 9.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
