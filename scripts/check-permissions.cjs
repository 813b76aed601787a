// Usage: node check-permissions.cjs PROJECT_DIRECTORY, after `expo prebuild` in that directory.
// Fails unless the manifests ask for exactly the permissions that the app uses.
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');
const { XMLParser } = require('fast-xml-parser');
const { packages } = require('../package-lock.json');

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.CHANGE_WIFI_MULTICAST_STATE', // Discovery of the paired device
  'android.permission.INTERNET', // Required for any socket, also on the local network
  'android.permission.VIBRATE', // Haptic feedback
];
const EXPECTED_IOS_USAGE_KEYS = ['NSLocalNetworkUsageDescription'];

const projectDirectory = process.argv[2];
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

function readXml(...pathSegments) {
  return parser.parse(fs.readFileSync(path.join(projectDirectory, ...pathSegments), 'utf8'));
}

/** Combines the app's manifest with those of its libraries, as Android's manifest merger does. */
function listAndroidPermissions() {
  const libraryManifestPaths = Object.keys(packages)
    .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(path.join(projectDirectory, manifestPath)));
  const entries = ['android/app/src/main/AndroidManifest.xml', ...libraryManifestPaths].flatMap(
    (manifestPath) => readXml(manifestPath).manifest['uses-permission'] ?? [],
  );
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].sort();
}

function listIosUsageKeys() {
  const keys = readXml('ios/RTqPCR/Info.plist').plist.dict.key;
  return keys.filter((key) => key.endsWith('UsageDescription'));
}

assert.deepStrictEqual(listAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS);
assert.deepStrictEqual(listIosUsageKeys(), EXPECTED_IOS_USAGE_KEYS);
console.log('The manifests ask for the expected permissions only');
