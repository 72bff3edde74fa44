import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { isArabic } from '@city/domain';
import { expect, test } from 'vitest';
import store from '../apps/mobile/eas.json' with { type: 'json' };
import { APP_LINKS } from '../apps/server/src/platform/http/app-links.ts';
import development from '../dev/mobile/eas.json' with { type: 'json' };
import root from '../package.json' with { type: 'json' };
import { EXPO_ENVIRONMENT } from './expo.ts';

const readConfig = (environment = {}) =>
  promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: 'apps/mobile',
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
const HOST = 'app.transport.example';
const config = JSON.parse((await readConfig({ WEB_APP_URL: `https://${HOST}` })).stdout);
const { ios, android } = config._internal.modResults;

test('Android asks only for what the app uses', () => {
  const asked = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  expect(new Set(asked.map(({ $ }) => $['android:name'].split('.').at(-1)))).toEqual(
    new Set([
      'INTERNET',
      'VIBRATE',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'NFC',
      'SCHEDULE_EXACT_ALARM',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
  const storage = asked.find(({ $ }) => $['android:name'].endsWith('STORAGE'));
  expect(storage.$['android:maxSdkVersion']).toBe('28');
});

test('iOS asks only for what the app uses, with each reason in both languages', () => {
  // Expo's development launcher adds this one, and removes it from every build but a debug one.
  const { NSLocalNetworkUsageDescription: _, ...plist } = ios.infoPlist;
  const reasons = Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons.toSorted()).toEqual([
    'NFCReaderUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);

  const keys = [
    ...reasons,
    ...Object.keys(plist.NSLocationTemporaryUsageDescriptionDictionary ?? {}),
  ];
  expect(keys.filter((key) => !isArabic(config.locales.ar.ios[key] ?? ''))).toEqual([]);
  expect(plist.UIBackgroundModes).toBeUndefined();
  expect(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS is entitled to push, tags and the signs’ links, and nothing else', () => {
  expect(ios.entitlements).toEqual({
    'aps-environment': 'development',
    'com.apple.developer.nfc.readersession.formats': ['TAG'],
    'com.apple.developer.associated-domains': [`applinks:${HOST}`],
  });
});

test('the app claims the links that the server vouches for', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    APP_LINKS.appId,
    APP_LINKS.appId,
  ]);
  const filters = android.manifest.manifest.application[0].activity[0]['intent-filter'];
  expect(filters.filter(({ $ }) => $?.['android:autoVerify'] === 'true')).toMatchObject([
    {
      data: [
        { $: { 'android:scheme': 'https', 'android:host': HOST, 'android:path': APP_LINKS.path } },
      ],
    },
  ]);
});

test('each build profile names a Node that the project accepts', () => {
  for (const { node } of Object.values({ ...store.build, ...development.build }))
    expect(`^${node}`).toBe(root.devEngines.runtime.version);
});

test('a store build fails without the API’s address', async () => {
  await expect(readConfig({ EAS_BUILD_PROFILE: 'store', EXPO_PUBLIC_API_URL: '' })).rejects.toThrow(
    'needs EXPO_PUBLIC_API_URL',
  );
});
