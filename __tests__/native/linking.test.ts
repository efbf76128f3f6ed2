// Autolinking and codegen are the steps of a phone build that need no phone SDK.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {dependencies} from '../../package.json';

const runScript = (script: string, ...args: string[]) =>
  execFileSync(process.execPath, [join('node_modules/react-native', script), ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'pipe'],
  });
const read = (...path: string[]) => readFileSync(join(...path), 'utf8');

const config = JSON.parse(runScript('cli.js', 'config'));
const nativeLibraries = Object.keys(dependencies).filter(
  name => name !== 'react-native' && existsSync(join('node_modules', name, 'android')),
);

test('autolinking finds both projects, and links every library that has native code', () => {
  expect(config.project).toMatchObject({
    android: {packageName: 'app.violinintonation'},
    ios: {xcodeProject: {name: 'ViolinIntonation.xcodeproj'}},
  });
  expect(nativeLibraries).toContain('react-native-audio-api');
  expect(Object.keys(config.dependencies).sort()).toEqual(nativeLibraries.sort());
  for (const name of nativeLibraries) {
    expect(config.dependencies[name].platforms).toMatchObject({
      android: {packageInstance: expect.stringMatching(/^new \w+/)},
      ios: {podspecPath: expect.stringMatching(/\.podspec$/)},
    });
  }
});

test('no library adds an Android permission that the app has not removed or allowed', () => {
  const permissionsIn = (xml: string) => xml.match(/(?<=android\.permission\.)\w+/g) ?? [];
  const named = ['main', 'offline'].flatMap(folder =>
    permissionsIn(read('android/app/src', folder, 'AndroidManifest.xml')),
  );
  const added = nativeLibraries
    .map(name => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(path => existsSync(path))
    .flatMap(path => permissionsIn(read(path)));
  expect(named).toEqual(expect.arrayContaining(added));
});

test.each([
  ['android', 'android/app/build/generated/source/codegen/jni', ''],
  ['ios', 'build/generated/ios/ReactCodegen', 'JSI'],
])('codegen reads the spec of every library for %s', (platform, folder, suffix) => {
  const output = mkdtempSync(join(tmpdir(), 'codegen-'));
  try {
    runScript('scripts/generate-codegen-artifacts.js', '-p', '.', '-t', platform, '-o', output);
    const components = join(output, folder, 'react/renderer/components');
    const generated = [...readdirSync(join(output, folder)), ...readdirSync(components)];
    const specs = nativeLibraries.flatMap(
      name => JSON.parse(read('node_modules', name, 'package.json')).codegenConfig?.name ?? [],
    );
    expect(specs).toContain('rnreanimated');
    expect(
      specs.filter(spec => !generated.includes(spec) && !generated.includes(`${spec}${suffix}.h`)),
    ).toEqual([]);
  } finally {
    rmSync(output, {recursive: true});
  }
});
