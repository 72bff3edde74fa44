import { join, relative } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const NAVY = '#0B3C6F';
const APP_ID = 'ae.citytransport.app';

const LOCATION_REASON = {
  en: 'Your position shows which parking zone you are in.',
  ar: 'يُستخدم موقعك لمعرفة منطقة المواقف التي تقف فيها.',
};

const CAMERA_REASON = {
  en: 'The camera takes the photos that you attach to an application or a report.',
  ar: 'تُستخدم الكاميرا لالتقاط الصور التي ترفقها بطلب أو بلاغ.',
};
const PHOTOS_REASON = {
  en: 'You choose the photos to attach to an application or a report.',
  ar: 'تختار الصور التي ترفقها بطلب أو بلاغ.',
};

const NFC_REASON = {
  en: 'NFC reads and recharges your fare card.',
  ar: 'تُستخدم خاصية NFC لقراءة بطاقة المواصلات وتعبئتها.',
};
/** Naming DESFire's application makes iOS hand the card over as ISO 7816, as Android does. */
const DESFIRE_APPLICATIONS = ['D2760000850100', 'D2760000850101'];

/** The camera needs this on Android 7 to 9. Expo's manifest would ask for it up to Android 12. */
const withStorageUpToAndroid9 = (config: ExpoConfig) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (permission['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
        Object.assign(permission, {
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        });
    }
    return mod;
  });

/** The host of the links on zones' signs. Phones verify only an https one. */
function signsHost(): string | undefined {
  const address = process.env.WEB_APP_URL || process.env.EXPO_PUBLIC_API_URL;
  return address?.startsWith('https://') ? new URL(address).hostname : undefined;
}

/** No other path is claimed, so that sign-in and payment in the web app stay in the browser. */
const signsFilter = (host: string) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host, path: '/parking/start' }],
});

export default ({ projectRoot }: ConfigContext): ExpoConfig => {
  if (process.env.EAS_BUILD_PROFILE === 'store' && !process.env.EXPO_PUBLIC_API_URL)
    throw new Error('A store build needs EXPO_PUBLIC_API_URL.');

  // Expo reads paths from the project that it runs in, which need not be this folder.
  const asset = (name: string) =>
    `./${relative(projectRoot, join(projectRoot, '../../apps/mobile/assets', name))}`;

  const host = signsHost();

  return withStorageUpToAndroid9({
    name: 'City Transport',
    slug: 'city-transport',
    version: '1.1.0',
    scheme: 'citytransport',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: asset('icon.png'),
    locales: {
      ar: {
        ios: {
          CFBundleDisplayName: 'مواصلات المدينة',
          NSLocationWhenInUseUsageDescription: LOCATION_REASON.ar,
          ExpoLocationFullAccuracy: LOCATION_REASON.ar,
          NFCReaderUsageDescription: NFC_REASON.ar,
          NSCameraUsageDescription: CAMERA_REASON.ar,
          NSPhotoLibraryUsageDescription: PHOTOS_REASON.ar,
        },
        android: { app_name: 'مواصلات المدينة' },
      },
    },
    extra: { eas: { projectId: process.env.EXPO_PROJECT_ID } },
    ios: {
      bundleIdentifier: APP_ID,
      associatedDomains: host ? [`applinks:${host}`] : undefined,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      intentFilters: host ? [signsFilter(host)] : undefined,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      // Without it, Android may put off the phone's own parking reminder until the time is up.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      adaptiveIcon: { foregroundImage: asset('icon.png'), backgroundColor: NAVY },
      blockedPermissions: [
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'DOWNLOAD_WITHOUT_NOTIFICATION',
      ].map((name) => `android.permission.${name}`),
    },
    experiments: {
      reactCompiler: true,
      // Otherwise whatever two of the screens in routes.tsx share is loaded before Home.
      chunking: { mode: 'granular' },
    },
    web: { output: 'single', favicon: asset('icon.png'), themeColor: NAVY },
    plugins: [
      ['expo-router', { asyncRoutes: false, sitemap: false }],
      ['expo-splash-screen', { image: asset('icon.png'), imageWidth: 180, backgroundColor: NAVY }],
      ['expo-localization', { supportsRTL: true, supportedLocales: ['en', 'ar'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_REASON.en,
          locationFullAccuracyPermission: LOCATION_REASON.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: asset('notification-icon.png'), color: NAVY }],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_REASON.en,
          photosPermission: PHOTOS_REASON.en,
          microphonePermission: false,
        },
      ],
      [
        'react-native-nfc-manager',
        {
          nfcPermission: NFC_REASON.en,
          selectIdentifiers: DESFIRE_APPLICATIONS,
          includeNdefEntitlement: false,
        },
      ],
      '@config-plugins/react-native-pdf',
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    ],
  });
};
