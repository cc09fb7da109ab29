import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { AndroidConfig } from 'expo/config-plugins';

import withOfflineRelease from '../../plugins/withOfflineRelease';

let config;

beforeAll(() => {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  config = JSON.parse(json);
});

/** The other attributes of each permission, by its short name. */
function permissionsOf({ manifest }, tag = 'uses-permission') {
  return Object.fromEntries(
    manifest[tag].map(({ $: { 'android:name': name, ...attributes } }) => [
      name.replace('android.permission.', ''),
      attributes,
    ]),
  );
}

const REMOVED = { 'tools:node': 'remove' };

describe("the app's own Android manifest", () => {
  it('has exactly these permissions, and never scans for location', () => {
    expect(permissionsOf(config._internal.modResults.android.manifest)).toEqual({
      BLUETOOTH: {},
      BLUETOOTH_ADMIN: {},
      BLUETOOTH_CONNECT: {},
      BLUETOOTH_SCAN: {
        'android:usesPermissionFlags': 'neverForLocation',
        'tools:targetApi': '31',
      },
      INTERNET: {},
      VIBRATE: {},
      READ_EXTERNAL_STORAGE: REMOVED,
      WRITE_EXTERNAL_STORAGE: REMOVED,
      SYSTEM_ALERT_WINDOW: REMOVED,
    });
  });

  it('asks for location only up to Android 11, where a scan needs it', () => {
    const { manifest } = config._internal.modResults.android;
    expect(permissionsOf(manifest, 'uses-permission-sdk-23')).toEqual({
      ACCESS_COARSE_LOCATION: { 'android:maxSdkVersion': '30' },
      ACCESS_FINE_LOCATION: { 'android:maxSdkVersion': '30' },
    });
  });
});

describe('the Android release manifest', () => {
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'android-'));
  afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

  it('removes INTERNET, and from no other build', async () => {
    expect(config.plugins).toContain('./plugins/withOfflineRelease');
    const app = withOfflineRelease({ name: 'App', slug: 'app' });
    await app.mods.android.dangerous({ ...app, modRequest: { platformProjectRoot } });

    const sources = join(platformProjectRoot, 'app/src');
    expect(readdirSync(sources)).toEqual(['release']);
    const release = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(sources, 'release/AndroidManifest.xml'),
    );
    expect(permissionsOf(release)).toEqual({ INTERNET: REMOVED });
    expect(release.manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
  });
});

describe('a phone set to Hebrew or Arabic', () => {
  it('does not mirror the English screens', () => {
    const { ios, android } = config._internal.modResults;
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });
});

describe('the iOS Info.plist', () => {
  it('has a scene manifest, without which an app built with Xcode 27 closes at launch', () => {
    const { UIApplicationSceneManifest: manifest } = config._internal.modResults.ios.infoPlist;
    expect(manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: expect.stringContaining('SceneDelegate') },
    ]);
  });

  it('says why Bluetooth is used, and keeps it running in the background', () => {
    expect(config._internal.modResults.ios.infoPlist).toMatchObject({
      NSBluetoothAlwaysUsageDescription:
        'Bluetooth is used to download dives from your dive computer.',
      UIBackgroundModes: ['bluetooth-central'],
    });
  });

  it("asks for nothing else but the development client's local network", () => {
    const keys = Object.keys(config._internal.modResults.ios.infoPlist);
    expect(keys.filter((key) => key.includes('UsageDescription')).sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });
});
