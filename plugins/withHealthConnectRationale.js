const { writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const CLASS_NAME = 'PermissionsRationaleActivity';

/** Receives the link's intent on Android 13 and below. */
const ACTIVITY = {
  $: {
    'android:name': `.${CLASS_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Receives it on Android 14 and above. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${CLASS_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

function formatKotlinString(text) {
  return JSON.stringify(text).replaceAll('$', '\\$');
}

function buildActivitySource(packageDeclaration, url) {
  return `${packageDeclaration}

import android.app.Activity
import android.content.ActivityNotFoundException
import android.content.Intent
import android.net.Uri
import android.os.Bundle
import android.widget.Toast

private const val RATIONALE_URL = ${formatKotlinString(url)}

class ${CLASS_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    try {
      startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(RATIONALE_URL)))
    } catch (error: ActivityNotFoundException) {
      Toast.makeText(this, RATIONALE_URL, Toast.LENGTH_LONG).show()
    }
    finish()
  }
}
`;
}

function upsertElement(elements = [], newElement) {
  return [
    ...elements.filter((element) => element.$['android:name'] !== newElement.$['android:name']),
    newElement,
  ];
}

function withActivityDeclaration(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
    return manifestConfig;
  });
}

function withActivitySource(config, url) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const mainActivity = await AndroidConfig.Paths.getMainActivityAsync(modConfig.modRequest.projectRoot);
      const [packageDeclaration] = mainActivity.contents.match(/^package .+$/m);
      const sourcePath = path.join(path.dirname(mainActivity.path), `${CLASS_NAME}.kt`);
      await writeFile(sourcePath, buildActivitySource(packageDeclaration, url));
      return modConfig;
    },
  ]);
}

/**
 * Makes the privacy policy link in Health Connect's permission screens open `url`. It replaces the plugin of
 * react-native-health-connect, which sends that link's intent to the main activity, where nothing handles it.
 */
module.exports = function withHealthConnectRationale(config, { url }) {
  return withActivitySource(withActivityDeclaration(config), url);
};
