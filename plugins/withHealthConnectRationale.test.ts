import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, compileModsAsync } from 'expo/config-plugins';

import { createTempDirectory } from '@/test/support/tempDirectory';

import withHealthConnectRationale from './withHealthConnectRationale';

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:name=".MainApplication"><activity android:name=".MainActivity" /></application>
</manifest>`;

let projectRoot;

const getMainPath = (relativePath) => path.join(projectRoot, 'android/app/src/main', relativePath);
const readActivitySource = () =>
  readFileSync(getMainPath('java/app/test/PermissionsRationaleActivity.kt'), 'utf8');

beforeEach(() => {
  projectRoot = createTempDirectory({
    'android/app/src/main/AndroidManifest.xml': MANIFEST,
    'android/app/src/main/java/app/test/MainActivity.kt': 'package app.test',
  });
});

/** Returns the manifest's `application` element afterwards. */
async function runPlugin(url = 'https://daylily.test/privacy') {
  const config = withHealthConnectRationale({ name: 'test', slug: 'test' }, { url });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(getMainPath('AndroidManifest.xml'));
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

it('routes the intents of Android 13 and 14 to one activity', async () => {
  const application = await runPlugin();
  const activity = application.activity.find((element) =>
    JSON.stringify(element).includes('ACTION_SHOW_PERMISSIONS_RATIONALE'),
  );

  expect(activity.$['android:name']).toBe('.PermissionsRationaleActivity');
  expect(application['activity-alias'][0].$['android:targetActivity']).toBe('.PermissionsRationaleActivity');
});

it('declares the activity once after a second prebuild', async () => {
  expect(await runPlugin()).toEqual(await runPlugin());
});

it('writes the activity in the package of the main activity', async () => {
  await runPlugin();
  expect(readActivitySource()).toMatch(/^package app\.test\n/);
});

it('writes the URL as an escaped Kotlin string', async () => {
  await runPlugin('https://daylily.test/?page=$privacy');
  expect(readActivitySource()).toContain('"https://daylily.test/?page=\\$privacy"');
});
