// What the native projects ask of a phone. docs/phones.md and docs/security.md say the same in words.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { expo, ROOT } from './expo.ts';

const generated = (options) =>
  JSON.parse(expo(['config', '--type', 'introspect', '--json'], options))._internal.modResults;

/** Gradle adds each library's permissions to the app's, and so does this. */
function askedByLibraries() {
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'mobile/package.json'), 'utf8'));
  return Object.keys(dependencies)
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifest) => readFileSync(manifest, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

for (const project of ['mobile', 'dev/app']) {
  const { ios, android } = generated({ project, settings: { EXPO_PUBLIC_APPLE_SIGN_IN: '' } });

  test(`${project}: iOS asks only for the camera, photos and Face ID, in Godwit’s own words`, () => {
    const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    assert.deepEqual(
      reasons.map(([key]) => key).sort(),
      ['Camera', 'FaceID', 'PhotoLibraryAdd', 'PhotoLibrary'].map((name) => `NS${name}UsageDescription`),
    );
    for (const [, reason] of reasons) assert.match(reason, /^Godwit .+\.$/);
    assert.deepEqual(ios.entitlements, {});
  });

  test(`${project}: Android asks for nothing new, and backs up no file or database`, () => {
    const { application, 'uses-permission': listed } = android.manifest.manifest;
    const namesOf = (entries) => entries.map(({ $ }) => $['android:name']);
    const blocked = namesOf(listed.filter(({ $ }) => $['tools:node'] === 'remove'));
    const asked = new Set([...namesOf(listed), ...askedByLibraries()].filter((name) => !blocked.includes(name)));
    assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
      'ACCESS_MEDIA_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);

    for (const setting of ['android:fullBackupContent', 'android:dataExtractionRules']) {
      const file = `node_modules/expo-secure-store/android/src/main/res/${application[0].$[setting].slice(1)}.xml`;
      const rules = readFileSync(join(ROOT, file), 'utf8').match(/<(in|ex)clude [^>]+>/g);
      assert.deepEqual(
        [...new Set(rules)],
        ['<include domain="sharedpref" path="."/>', '<exclude domain="sharedpref" path="SecureStore"/>'],
      );
    }
  });
}

test('the entitlement to sign in with Apple comes with that setting', () => {
  const { ios } = generated({ settings: { EXPO_PUBLIC_APPLE_SIGN_IN: 'true' } });
  assert.deepEqual(ios.entitlements, { 'com.apple.developer.applesignin': ['Default'] });
});
