import {spawnSync} from 'node:child_process';
import {cpSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const LIBRARY = 'node_modules/react-native-live-audio-stream';
const IOS = `${LIBRARY}/ios/RNLiveAudioStream.m`;
const ANDROID = `${LIBRARY}/android/src/main/java/com/imxiqi/rnliveaudiostream/RNLiveAudioStreamModule.java`;

let copy: string;
const sources = () => [IOS, ANDROID].map(path => readFileSync(join(copy, path), 'utf8'));

function patchPackage(...options: string[]) {
  const args = [require.resolve('patch-package/index.js'), ...options];
  return spawnSync(process.execPath, args, {cwd: copy, encoding: 'utf8'});
}

function applyPatch() {
  // The warning is for a patch that was made against another version.
  expect(patchPackage('--error-on-fail', '--error-on-warn')).toMatchObject({status: 0});
}

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'patch-'));
  for (const path of ['package.json', 'patches', 'ios', 'scripts', LIBRARY]) {
    cpSync(path, join(copy, path), {recursive: true});
  }
  // A phone build leaves node_modules patched.
  if (sources()[0].includes('AVAudioSessionModeMeasurement')) {
    patchPackage('--reverse');
  }
});

afterAll(() => rmSync(copy, {recursive: true}));

function runXcodePhase() {
  const project = readFileSync('ios/ViolinIntonation.xcodeproj/project.pbxproj', 'utf8');
  expect(project).toMatch(/Check the audio patch \*\/,\s+\w+ \/\* Sources/);
  const [, script] = project.match(/name = "Check the audio patch";[^}]+shellScript = (".+");/);
  const env = {...process.env, SRCROOT: join(copy, 'ios')};
  return spawnSync('sh', ['-c', JSON.parse(script)], {env, encoding: 'utf8'});
}

test('an Xcode build of the unpatched library fails, and says what to run', () => {
  expect(runXcodePhase()).toMatchObject({
    status: 1,
    stdout: expect.stringMatching(/^error: .+npm run preios/),
  });
});

test('the patch applies to the published library, and again without changing it', () => {
  expect(sources()[0]).toContain('AVAudioSessionModeVoiceChat');
  applyPatch();
  const patched = sources();
  expect(patched[0]).not.toContain('AVAudioSessionModeVoiceChat');
  applyPatch();
  expect(sources()).toEqual(patched);
});

test('an Xcode build of the patched library goes on', () => {
  applyPatch();
  expect(runXcodePhase()).toMatchObject({status: 0, stdout: ''});
});

test('the input callback of iOS frees what it makes for each chunk', () => {
  applyPatch();
  expect(sources()[0]).toMatch(/@autoreleasepool \{[^}]+dataWithBytes[^}]+sendEventWithName/);
});

test('both platforms send the event and the reasons that device/ listens for', () => {
  applyPatch();
  const [, event] = readFileSync('device/audioStream.ts', 'utf8').match(/'(\w+Interrupted)'/);
  for (const source of sources()) {
    for (const word of [event, 'call', 'otherApp', 'failed']) {
      expect(source).toContain(`"${word}"`);
    }
  }
});
