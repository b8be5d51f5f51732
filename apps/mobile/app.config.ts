/// <reference types="node" />
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ACCENT = '#E8590C';
const IMAGES = './assets/images';

/** What the system shows before the app runs. Android words its permission dialogs itself. */
const SYSTEM_TEXTS = {
  ja: {
    name: 'まちガイド',
    location: '近くのスポットを距離順に表示し、目的地まで道案内するために現在地を使用します。',
  },
  en: {
    name: 'City Guide',
    location: 'Your location is used to list nearby spots by distance and to guide you to your destination.',
  },
};

/** Expo's template and libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** The plugin uploads source maps during a build, which fails without an account. */
function sentryPlugin(): Plugins {
  const options = {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
    url: process.env.SENTRY_URL,
  };
  return options.organization && options.project ? [['@sentry/react-native/expo', options]] : [];
}

/** What `city-guide bundle` wrote, if it has run. */
function readCityBundle(projectRoot: string): { plugins: Plugins; content?: unknown } {
  const dir = resolve(projectRoot, process.env.CITY_BUNDLE || '.city');
  const file = join(dir, 'content.json');
  if (!process.env.CITY_BUNDLE && !existsSync(file)) return { plugins: [] };
  return {
    plugins: [['./plugins/withCityBundle', { dir }]],
    content: JSON.parse(readFileSync(file, 'utf8')),
  };
}

/** The stores want a higher number with each upload. */
function buildNumber(): number {
  const text = process.env.APP_BUILD || '1';
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new Error(`APP_BUILD is "${text}". Give a whole number from 1 up.`);
  return Number(text);
}

/** Two cities' apps with the same one would open each other's links and notices. */
function linkScheme(): string {
  const text = process.env.APP_SCHEME || 'cityguide';
  if (!/^[a-z][a-z\d.-]*$/.test(text))
    throw new Error(`APP_SCHEME is "${text}". Give a letter, then small letters, digits, dots or hyphens.`);
  return text;
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const appId = process.env.APP_ID || 'org.example.cityguide';
  const bundle = readCityBundle(projectRoot);
  return {
    name: SYSTEM_TEXTS.en.name,
    slug: 'city-guide',
    version,
    scheme: linkScheme(),
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${IMAGES}/icon.png`,
    locales: Object.fromEntries(
      Object.entries(SYSTEM_TEXTS).map(([language, { name, location }]) => [
        language,
        {
          ios: { CFBundleDisplayName: name, NSLocationWhenInUseUsageDescription: location },
          android: { app_name: name },
        },
      ]),
    ),
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber()),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: appId,
      versionCode: buildNumber(),
      adaptiveIcon: {
        backgroundColor: ACCENT,
        foregroundImage: `${IMAGES}/adaptive-icon.png`,
        monochromeImage: `${IMAGES}/adaptive-icon.png`,
      },
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { output: 'single', favicon: `${IMAGES}/favicon.png` },
    experiments: { reactCompiler: true },
    extra: { bundledContent: bundle.content },
    plugins: [
      '@rnmapbox/maps',
      'expo-background-task',
      'react-native-edge-to-edge',
      ['expo-localization', { supportedLocales: Object.keys(SYSTEM_TEXTS) }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: SYSTEM_TEXTS.en.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
      ['expo-notifications', { icon: `${IMAGES}/notification-icon.png`, color: ACCENT }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${IMAGES}/splash.png`,
          imageWidth: 160,
          backgroundColor: '#FAFAFA',
          dark: { backgroundColor: '#121212' },
        },
      ],
      './plugins/withStorageRoom',
      ...sentryPlugin(),
      ...bundle.plugins,
    ],
  };
}
