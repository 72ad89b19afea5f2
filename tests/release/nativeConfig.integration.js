import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import clientPackage from '@tsugimeshi/client/package.json' with { type: 'json' };
import { THEMES } from '@tsugimeshi/client/src/constants/theme.js';
import { LANGUAGES } from '@tsugimeshi/core';
import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '../browser/runExpo.js';

const PROMPT_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function introspectConfig(workspace, apiUrl) {
  const args = ['config', '--type', 'introspect', '--json'];
  const config = JSON.parse(
    (await runExpo(workspace, args, { EXPO_PUBLIC_API_URL: apiUrl })).stdout,
  );
  return { config, ...config._internal.modResults };
}

/** Resolves to the permissions that Gradle merges in from the client's dependencies. */
async function listLibraryPermissions() {
  const manifestUrls = Object.keys(clientPackage.dependencies)
    .map(
      (name) =>
        new URL(`../../node_modules/${name}/android/src/main/AndroidManifest.xml`, import.meta.url),
    )
    .filter(existsSync);
  const manifests = await Promise.all(manifestUrls.map((url) => readFile(url, 'utf8')));
  return [...manifests.join('').matchAll(/<uses-permission\s[^>]*?android:name="(.+?)"/g)].map(
    ([, name]) => name,
  );
}

let config, ios, android;
beforeAll(async () => {
  ({ config, ios, android } = await introspectConfig('client', 'https://api.example.com'));
});

test('iOS asks for the camera, photos and Face ID only, in six languages', async () => {
  const promptKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(promptKeys.sort()).toEqual(PROMPT_KEYS);
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);

  const prompts = new Set();
  for (const language of LANGUAGES) {
    const localeUrl = new URL(`../../client/${config.locales[language]}`, import.meta.url);
    const locale = JSON.parse(await readFile(localeUrl, 'utf8'));
    expect(Object.keys(locale.ios).sort()).toEqual(PROMPT_KEYS);
    if (language === 'en') expect(ios.infoPlist).toMatchObject(locale.ios);
    Object.values(locale.ios).forEach((prompt) => prompts.add(prompt));
  }
  expect(prompts.size).toBe(LANGUAGES.length * PROMPT_KEYS.length);
});

test('Android declares only the permissions that the app uses', async () => {
  const entries = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const permissions = new Set(await listLibraryPermissions());
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    else permissions.add(entry['android:name']);
  }
  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Android keeps the diary out of backups and has room for decades of it', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    // From Android 12 on only these rules, which list no database or file, limit a device transfer.
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

test.each([
  ['light', 'colors'],
  ['dark', 'colorsNight'],
])("the %s splash screen has the theme's background", (appearance, resourceName) => {
  expect(android[resourceName].resources.color).toContainEqual({
    $: { name: 'splashscreen_background' },
    _: THEMES[appearance].colors.background,
  });
});

test('neither platform allows cleartext traffic', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(android.manifest.manifest.application[0].$).not.toHaveProperty(
    'android:usesCleartextTraffic',
  );
});

test.each(['http://api.example.com', 'api.example.com', undefined])(
  'a production build refuses the server address %s',
  async (apiUrl) => {
    await expect(runExpo('client', ['config'], { EXPO_PUBLIC_API_URL: apiUrl })).rejects.toThrow(
      'EXPO_PUBLIC_API_URL must be',
    );
  },
);

test('the development build has its own identifiers', async () => {
  const { config: devConfig } = await introspectConfig('dev', 'http://127.0.0.1:3000');
  expect(
    [config, devConfig].flatMap((app) => [app.ios.bundleIdentifier, app.android.package]),
  ).toEqual([
    'app.tsugimeshi.diary',
    'app.tsugimeshi.diary',
    'app.tsugimeshi.diary.dev',
    'app.tsugimeshi.diary.dev',
  ]);
});
