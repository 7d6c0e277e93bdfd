import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { PROJECT_ROOT } from '../bundles/bundling';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Gradle adds ACCESS_NETWORK_STATE from the manifest of the network library. */
const REQUESTED_PERMISSIONS = ['INTERNET', 'VIBRATE'];
const REMOVED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const { getMainActivityOrThrow, getMainApplicationMetaDataValue, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;
type Manifest = AndroidConfig.Manifest.AndroidManifest;

function listPermissions({ manifest }: Manifest, mergeRule?: 'remove'): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => attributes['tools:node'] === mergeRule)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

function checkAndroidManifest(manifest: Manifest): void {
  assert.deepEqual(listPermissions(manifest), REQUESTED_PERMISSIONS);
  assert.deepEqual(listPermissions(manifest, 'remove'), REMOVED_PERMISSIONS);

  const application = getMainApplicationOrThrow(manifest).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:usesCleartextTraffic'], 'true');

  const getMetadata = (name: string): string | null =>
    getMainApplicationMetaDataValue(manifest, name);
  assert.equal(getMetadata('android.webkit.WebView.MetricsOptOut'), 'true');
  assert.equal(getMetadata('android.webkit.WebView.EnableSafeBrowsing'), 'false');
  assert.equal(getMetadata('expo.modules.updates.ENABLED'), 'false');

  const activity = getMainActivityOrThrow(manifest).$;
  assert.equal(activity['android:screenOrientation'], 'unspecified');
  // Otherwise a rotation recreates the activity and reloads the page.
  assert.match(activity['android:configChanges'] ?? '', /orientation\|screenSize/);
}

function checkInfoPlist(info: ReturnType<typeof plist.parse>): void {
  assert.equal(info.CFBundleDisplayName, 'Ibid');
  assert.equal(info.ITSAppUsesNonExemptEncryption, false);
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoadsInWebContent, true);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('ibid'));
  assert.ok(info.UISupportedInterfaceOrientations.includes('UIInterfaceOrientationLandscapeLeft'));
  assert.equal(info['UISupportedInterfaceOrientations~ipad'].length, 4);
  assert.ok(!info.UIFileSharingEnabled);

  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
}

function checkPrivacyManifest(privacyInfo: ReturnType<typeof plist.parse>): void {
  assert.equal(privacyInfo.NSPrivacyTracking, false);
  assert.deepEqual(privacyInfo.NSPrivacyCollectedDataTypes, []);
  assert.notDeepEqual(privacyInfo.NSPrivacyAccessedAPITypes, []);
}

/** Generates both native projects in `outputDirectory`, and checks their release settings. */
export async function checkNativeProjects(outputDirectory: string): Promise<void> {
  const resolvePath = (fileName: string): string => path.join(outputDirectory, fileName);
  mkdirSync(outputDirectory);
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), resolvePath(name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), resolvePath('node_modules'), 'junction');
  runExpo(outputDirectory, ['prebuild', '--no-install']);

  const manifestPath = resolvePath('android/app/src/main/AndroidManifest.xml');
  checkAndroidManifest(await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  checkInfoPlist(plist.parse(readFileSync(resolvePath('ios/Ibid/Info.plist'), 'utf8')));
  checkPrivacyManifest(
    plist.parse(readFileSync(resolvePath('ios/Ibid/PrivacyInfo.xcprivacy'), 'utf8')),
  );
  console.log('The Android manifest, Info.plist and privacy manifest are as expected.');
}
