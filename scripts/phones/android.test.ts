import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  APP_ID,
  at,
  captures,
  COMPONENT,
  filesIn,
  NAMES,
  read,
  readXml,
  SCHEME,
  VERSION,
} from './project-files';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const gradle = read('android/app/build.gradle');
const application = () => readXml(MANIFEST).manifest[0].application[0];

test('the manifest and every resource parse', () => {
  for (const file of filesIn(MAIN, /\.xml$/)) expect(() => readXml(file)).not.toThrow();
});

test('every path in the Gradle files exists', () => {
  const paths = ['android/settings.gradle', 'android/app/build.gradle'].flatMap((file) =>
    captures(read(file), /(?:\bfile\(|includeBuild\(|srcDir )["'](.+?)["']/g).map((named) =>
      at(path.dirname(file), named),
    ),
  );
  expect(paths).toContain(at('sounds'));
  expect(paths.filter((file) => !existsSync(file))).toEqual([]);
  // Left unset, each would point to apps/mobile/node_modules.
  for (const setting of ['reactNativeDir', 'codegenDir', 'cliFile', 'hermesCommand']) {
    expect(gradle).toMatch(new RegExp(`^ +${setting} = file\\(`, 'm'));
  }
});

test('every resource and class that is named exists', () => {
  const files = filesIn(`${MAIN}/res`, /\.\w+$/);
  const defined = files.flatMap((file) =>
    file.includes('/values/')
      ? [...read(file).matchAll(/<(\w+) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`)
      : file.replace(/.*res\/([a-z]+).*\/(\w+)\.\w+$/, '$1/$2'),
  );
  const named = [
    // AppCompat supplies the abc_ resources.
    ...filesIn(MAIN, /\.xml$/).flatMap((file) => captures(read(file), /[">]@(\w+\/(?!abc_)\w+)/g)),
    ...captures(read('src/platform/notifications.ts'), /smallIcon: '(\w+)'/g).map(
      (name) => `drawable/${name}`,
    ),
  ];
  expect(named.filter((name) => !defined.includes(name))).toEqual([]);

  for (const { name } of [application(), ...application().activity]) {
    const source = read(MAIN, 'java', `${(APP_ID + name).replaceAll('.', '/')}.kt`);
    expect(source).toContain(`class ${name.slice(1)} `);
  }
});

test('each picture comes in every density', () => {
  const pictures = (density: string) =>
    filesIn(`${MAIN}/res`, new RegExp(`-${density}/`))
      .map((file) => path.basename(file))
      .sort();
  expect(pictures('mdpi')).toContain('ic_notification.png');
  for (const density of ['hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi']) {
    expect(pictures(density), density).toEqual(pictures('mdpi'));
  }
});

test('the app has its id, its version and its name in both languages', () => {
  expect(captures(gradle, /(?:namespace|applicationId) "(.+)"/g)).toEqual([APP_ID, APP_ID]);
  expect(captures(gradle, /versionName "(.+)"/g)).toEqual([VERSION]);
  expect(read(MAIN, 'res/values/strings.xml')).toContain(`"app_name">${NAMES.en}<`);
  expect(read(MAIN, 'res/values-zh/strings.xml')).toContain(`"app_name">${NAMES.zh}<`);
  expect(read(MAIN, 'java/app/focustimerhabit/MainActivity.kt')).toContain(`= "${COMPONENT}"`);
});

test('a browser can open the links that the navigator expects', () => {
  expect(application().activity[0]['intent-filter']).toContainEqual({
    action: [{ name: 'android.intent.action.VIEW' }],
    category: ['DEFAULT', 'BROWSABLE'].map((name) => ({ name: `android.intent.category.${name}` })),
    data: [{ scheme: SCHEME }],
  });
});

test('each kind of foreground service that the timer starts is declared, with its permission', () => {
  const started = captures(
    read('src/platform/ongoing-notice.ts'),
    /FOREGROUND_SERVICE_TYPE_(\w+)/g,
  );
  const declared = application()
    .service[0].foregroundServiceType.split('|')
    .map((type) => type.replace(/[A-Z]/g, '_$&').toUpperCase());
  expect(new Set(declared)).toEqual(new Set(started));
  for (const type of started) expect(read(MANIFEST)).toContain(`.FOREGROUND_SERVICE_${type}" />`);
});

test('a release has neither the debug key nor plain HTTP', () => {
  expect(captures(gradle, /(\w+) \{\s+signingConfig signingConfigs\.debug/g)).toEqual(['debug']);
  expect(gradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
  // React Native's Gradle plugin makes this false in a release.
  expect(application().usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});
