import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { ROOT } from '../run.mjs';

const APP = join(ROOT, 'apps/mobile');
const MODULES = join(ROOT, 'node_modules');
const JAPANESE = /[ぁ-ん]/;

/** Location in the foreground, notifications (which outlast a restart), vibration and the network. */
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'RECEIVE_BOOT_COMPLETED',
];

/** @typedef {[claim: string, holds: boolean][]} Findings */

/** @param {string[]} path */
const read = (...path) => readFileSync(join(...path), 'utf8');
/** @param {string} dir */
const listing = (dir) =>
  existsSync(dir) ? readdirSync(dir, { recursive: true, encoding: 'utf8' }).sort() : [];
/** @type {(a: string[], b: string[]) => boolean} */
const sameSet = (a, b) => isDeepStrictEqual(new Set(a), new Set(b));

/** @type {(cwd: string, ...args: string[]) => string} */
function expo(cwd, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [join(MODULES, 'expo/bin/cli'), ...args], {
    cwd,
    env,
    encoding: 'utf8',
  });
}

/** @param {string} dir */
function prebuild(dir) {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join(APP, name), join(dir, name), { recursive: true });
  symlinkSync(MODULES, join(dir, 'node_modules'), 'junction');
  console.error('Generating the native projects…');
  expo(dir, 'prebuild', '--no-install', '--template', join(MODULES, 'expo/template.tgz'));
}

/**
 * The app's and its libraries' permissions, less those that the app removes, as Gradle merges them.
 * @param {string} manifest
 */
function androidPermissions(manifest) {
  const libraries = Object.keys(JSON.parse(read(APP, 'package.json')).dependencies)
    .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file));
  const tags =
    [manifest, ...libraries.map((file) => read(file))].join().match(/<uses-permission[^>]+>/g) ?? [];
  /** @param {string} tag */
  const nameOf = (tag) => /android:name="[\w.]*?(\w+)"/.exec(tag)?.[1] ?? tag;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));
}

/** @type {(main: string, basemap: string[]) => Findings} */
function checkAndroid(main, basemap) {
  const manifest = read(main, 'AndroidManifest.xml');
  const permissions = androidPermissions(manifest);
  return [
    [`android: only our permissions (${permissions.join(', ')})`, sameSet(permissions, ANDROID_PERMISSIONS)],
    ['android: opens links of its scheme', manifest.includes(`android:scheme="${process.env.APP_SCHEME}"`)],
    ['android: has a Japanese name', JAPANESE.test(read(main, 'res/values-b+ja/strings.xml'))],
    [
      'android: lets stored data grow past 6 MB',
      read(main, '../../../gradle.properties').includes('AsyncStorage_db_size_in_MB=64'),
    ],
    [
      'android: has the build number',
      read(main, '../../build.gradle').includes(`versionCode ${process.env.APP_BUILD}`),
    ],
    ['android: draws edge to edge', read(main, 'res/values/styles.xml').includes('Theme.EdgeToEdge')],
    ['android: has an adaptive icon', existsSync(join(main, 'res/mipmap-anydpi-v26/ic_launcher.xml'))],
    ['android: has a splash image', existsSync(join(main, 'res/drawable-xxhdpi/splashscreen_logo.png'))],
    [
      'android: carries the tiles and glyphs',
      isDeepStrictEqual(listing(join(main, 'assets/basemap')), basemap),
    ],
  ];
}

/** @type {(app: string, basemap: string[]) => Findings} */
function checkIos(app, basemap) {
  const plist = read(app, 'Info.plist');
  const project = read(`${app}.xcodeproj`, 'project.pbxproj');
  const purposes = plist.match(/\w+UsageDescription/g) ?? [];
  /** @param {string} language */
  const reason = (language) =>
    /NSLocationWhenInUseUsageDescription"? = "(.+)"/.exec(
      read(app, `Supporting/${language}.lproj/InfoPlist.strings`),
    )?.[1] ?? '';
  return [
    [
      `ios: only our permissions (${purposes.join(', ')})`,
      sameSet(purposes, ['NSLocationWhenInUseUsageDescription']),
    ],
    ['ios: no location in the background', !plist.includes('<string>location</string>')],
    ['ios: says why it wants location, in Japanese', JAPANESE.test(reason('ja'))],
    ['ios: says why it wants location, in English', reason('en').includes('location')],
    ['ios: has the build number', plist.includes(`<string>${process.env.APP_BUILD}</string>`)],
    ['ios: opens links of its scheme', plist.includes(`<string>${process.env.APP_SCHEME}</string>`)],
    [
      'ios: has an icon',
      listing(join(app, 'Images.xcassets/AppIcon.appiconset')).some((file) => file.endsWith('.png')),
    ],
    ['ios: has a splash image', existsSync(join(app, 'Images.xcassets/SplashScreenLogo.imageset'))],
    ['ios: carries the tiles and glyphs', isDeepStrictEqual(listing(join(app, 'basemap')), basemap)],
    [
      'ios: copies them into the app as a folder',
      /\/\* basemap \*\/ = \{.*lastKnownFileType = folder/.test(project) &&
        project.includes('basemap in Resources */,'),
    ],
  ];
}

/**
 * Runs `expo prebuild` on a copy of the app, with CITY_BUNDLE, APP_BUILD and APP_SCHEME set.
 * @param {string} scratch
 * @returns {Findings}
 */
export function checkProjects(scratch) {
  const dir = join(scratch, 'app');
  prebuild(dir);
  const { extra } = JSON.parse(expo(dir, 'config', '--type', 'public', '--json'));
  const basemap = listing(join(process.env.CITY_BUNDLE ?? '', 'basemap'));
  /** @param {string[]} path */
  const bundled = (...path) => basemap.some((file) => file.startsWith(join(...path)));
  return [
    [
      'the bundle has street-level tiles and Latin glyphs',
      bundled('tiles', '14') && bundled('glyphs', 'NotoSans', '0-255.pbf'),
    ],
    [
      "the app's config carries the dated shelters",
      extra.bundledContent?.spots.length > 0 && extra.bundledContent.syncedAt > 0,
    ],
    ...checkAndroid(join(dir, 'android/app/src/main'), basemap),
    ...checkIos(join(dir, 'ios/CityGuide'), basemap),
  ];
}
