import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { at, captures, filesIn, read, readXml } from './project-files';

const { dependencies, codegenConfig } = JSON.parse(read('package.json'));
const library = (...parts: string[]) => at('../../node_modules', ...parts);
const node = (script: string, ...args: string[]) =>
  execFileSync(process.execPath, [library(script), ...args], { cwd: at(), encoding: 'utf8' });

const hasNativeCode = (name: string) =>
  name !== 'react-native' &&
  existsSync(library(name)) &&
  readdirSync(library(name)).some((file) => file.endsWith('.podspec'));
const NATIVE = Object.keys(dependencies).filter(hasNativeCode);

test('autolinking lists every native dependency for both phones', () => {
  const config = JSON.parse(node('react-native/cli.js', 'config'));
  expect(Object.keys(config.dependencies).sort()).toEqual([...NATIVE].sort());
  for (const name of NATIVE) {
    const { ios, android } = config.dependencies[name].platforms;
    expect(existsSync(ios?.podspecPath), `${name} on iOS`).toBe(true);
    expect(android?.packageInstance, `${name} on Android`).toMatch(/^new \w+/);
  }
});

test('native code that a dependency needs is a dependency too, or it would not be linked', () => {
  const needed = Object.keys(dependencies).flatMap((name) => {
    const { peerDependencies = {}, peerDependenciesMeta = {} } = JSON.parse(
      read(library(name, 'package.json')),
    );
    return Object.keys(peerDependencies).filter((peer) => !peerDependenciesMeta[peer]?.optional);
  });
  expect(needed.filter((name) => hasNativeCode(name) && !NATIVE.includes(name))).toEqual([]);
});

test('Android asks for the documented permissions and no others, libraries included', () => {
  const declared = ['android/app', ...NATIVE.map((name) => library(name, 'android'))]
    .map((folder) => `${folder}/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(at(file)))
    .flatMap((file) => readXml(file).manifest[0]['uses-permission'] ?? []);
  const removed = declared.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const asked = declared.filter(({ name }) => !removed.includes(name));
  const documented = /## Android permissions(.*?)\n## /s.exec(read('../../docs/phones.md'))![1];
  expect(new Set(asked.map(({ name }) => name.split('.').at(-1)))).toEqual(
    new Set(captures(documented, /`([A-Z_]+)`/g)),
  );
});

describe('our own module', () => {
  const out = mkdtempSync(path.join(tmpdir(), 'focus-codegen-'));
  const { name, jsSrcsDir, android, ios } = codegenConfig;
  const generated = (pattern: RegExp) => read(filesIn(out, pattern)[0]);

  // The two commands that Gradle runs. `react-native codegen` would ignore `javaPackageName`.
  beforeAll(() => {
    const schema = path.join(out, 'schema.json');
    node('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', schema, jsSrcsDir);
    for (const platform of ['android', 'ios']) {
      node(
        'react-native/scripts/generate-specs-cli.js',
        ...['--platform', platform, '--schemaPath', schema, '--libraryName', name],
        ...['--outputDir', path.join(out, platform), '--javaPackageName', android.javaPackageName],
      );
    }
  });
  afterAll(() => rmSync(out, { recursive: true }));

  test('Kotlin overrides each generated method, and the package is registered', () => {
    const KOTLIN = 'android/app/src/main/java/app/focustimerhabit';
    const spec = generated(/NativeDeviceLogSpec\.java$/);
    const source = read(KOTLIN, 'devicelog/DeviceLogModule.kt');
    const typeOf = (java: string) => java[0].toUpperCase() + java.slice(1);
    const expected = [...spec.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
      ([, result, method, parameters]) =>
        `${method}(${parameters.replace(/(\w+) (\w+)/g, (_, type, id) => `${id}: ${typeOf(type)}`)})` +
        (result === 'void' ? '' : `: ${typeOf(result)}`),
    );
    expect(expected).not.toEqual([]);
    expect(captures(source, /override fun (\w+\(.*?\)(?:: \w+)?)/g)).toEqual(expected);
    expect(source).toContain(`import ${captures(spec, /package (.+);/g)}.NativeDeviceLogSpec\n`);
    expect(read(KOTLIN, 'MainApplication.kt')).toContain('add(DeviceLogPackage(');
  });

  test('Objective-C implements each generated method, through methods that Swift exposes', () => {
    const squeezed = (text: string) => text.replace(/\s+/g, ' ').trim();
    const protocol = captures(generated(/ios\/.*Spec\.h$/), /@protocol (.*?)@end/gs)[0];
    const shim = read('ios/FocusTimerHabit/RCTNativeDeviceLog.mm');
    const [declarations, implementation] = shim.split(
      `@implementation ${ios.modulesProvider.NativeDeviceLog}\n`,
    );
    const expected = captures(protocol, /^(- [^;]+);/gm).map(squeezed);
    expect(expected).not.toEqual([]);
    expect(captures(implementation, /^(- [^{]+)\{/gm).map(squeezed)).toEqual(
      expect.arrayContaining(expected),
    );
    expect(declarations).toContain(`#import <${name}/${name}.h>`);

    // The shim declares the Swift class by hand, so no compiler would notice a difference.
    const swift = read('ios/FocusTimerHabit/DeviceLog.swift');
    for (const selector of captures(declarations, /^- \(.+?\)(\w+:?)/gm)) {
      expect(swift).toContain(
        selector.endsWith(':') ? `@objc(${selector})` : `@objc func ${selector}()`,
      );
    }
  });
});
