import {Buffer} from 'node:buffer';
import {bootPhone} from '../support/nativeFakes';

const DSN = 'https://key@sentry.invalid/1';
const LABEL = 'Kreutzer';
const STORED = `{"label":"${LABEL} 2","midi":78,"cents":-23.4,"target":85.5`;
const PRIVATE = /Kreutzer|-23\.4|85\.5|"midi|installation-id|Ana's/;

/** The real SDK, over a native half that captures whatever would leave the phone. */
async function boot(sentryDsn: string) {
  bootPhone();
  jest.doMock('../../app.json', () => ({sentryDsn}));
  const sent: string[] = [];
  const native = {
    initNativeSdk: jest.fn(async _options => true),
    captureEnvelope: jest.fn(async base64 => sent.push(Buffer.from(base64, 'base64').toString())),
    fetchNativeRelease: async () => ({id: 'app.violinintonation', version: '1.0', build: '1'}),
    fetchNativeSdkInfo: async () => null,
    disableNativeFramesTracking: () => {},
    fetchNativeDeviceContexts: async () => ({
      user: {id: 'installation-id'},
      breadcrumbs: [{message: `Tapped ${LABEL}`}],
      extra: {STORED},
      contexts: {
        os: {name: 'PhoneOS', version: '18'},
        device: {model: 'P1', name: "Ana's phone", id: 'installation-id'},
        app: {device_app_hash: 'installation-id'},
      },
    }),
  };
  require('react-native').NativeModules.RNSentry = native;
  const crashReports = require('../../device/crashReports');
  crashReports.startCrashReports();
  await settle();
  const events = () => sent.map(envelope => JSON.parse(envelope.split('\n')[2]));
  return {native, sent, events, reportCrash: crashReports.reportCrash};
}

const settle = () => jest.advanceTimersByTimeAsync(60_000);

function thrownBy(action: () => unknown) {
  try {
    action();
  } catch (error) {
    return error;
  }
}

const defaultHandler = jest.fn();
let uncaughtHandler;
let rejectionTracker;

beforeEach(() => {
  jest.useFakeTimers();
  // Sentry keeps its client on the global object.
  delete global.__SENTRY__;
  global.fetch = jest.fn();
  global.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: tracker => (rejectionTracker = tracker),
  };
  global.ErrorUtils.getGlobalHandler = () => defaultHandler;
  global.ErrorUtils.setGlobalHandler = handler => (uncaughtHandler = handler);
});

afterEach(() => expect(global.fetch).not.toHaveBeenCalled());

test('without a DSN, Sentry is never started and nothing is sent', async () => {
  const {native, sent, reportCrash} = await boot('');
  reportCrash(new Error('Broken'));
  await settle();
  expect(native.initNativeSdk).not.toHaveBeenCalled();
  expect(sent).toEqual([]);
});

test('with no crash nothing is sent, and the native SDK is told to track nothing', async () => {
  const {native, sent} = await boot(DSN);
  expect(sent).toEqual([]);
  const options = native.initNativeSdk.mock.calls[0][0];
  expect(options).toMatchObject({
    dsn: DSN,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableAutoBreadcrumbTracking: false,
  });
  expect(Object.keys(options).filter(name => /SampleRate|Sampler/.test(name))).toEqual([]);
});

test('a report is one event that names the error, its place, the build and the phone', async () => {
  const {sent, events, reportCrash} = await boot(DSN);
  reportCrash(
    thrownBy(function drawChart() {
      throw new RangeError('Too many points');
    }),
  );
  await settle();
  expect(sent).toHaveLength(1);
  const [, itemHeader, , ...moreItems] = sent[0].trim().split('\n');
  expect(JSON.parse(itemHeader).type).toBe('event');
  expect(moreItems).toEqual([]);
  const [{exception, release, contexts}] = events();
  expect(exception.values[0].type).toBe('RangeError');
  expect(exception.values[0].stacktrace.frames.at(-1).function).toBe('drawChart');
  expect(release).toBe('app.violinintonation@1.0+1');
  expect(contexts).toEqual({os: {name: 'PhoneOS', version: '18'}, device: {model: 'P1'}});
});

test.each([
  ['a parser that quotes stored data', () => thrownBy(() => JSON.parse(`${LABEL} ${STORED}`))],
  ['a message that holds stored data', () => new Error(`Invalid session: ${STORED}`)],
  [
    'a message that looks like a stack',
    () => new Error(`Bad:\n  at ${LABEL} (x.js:1:2)\n${LABEL}@y.js:3:4`),
  ],
  ['a cause', () => new Error('Could not load', {cause: new Error(STORED)})],
  ['an error with fields', () => Object.assign(new Error('Invalid'), {input: STORED})],
  ['a thrown string', () => STORED],
  ['a thrown object', () => ({name: LABEL, message: STORED, [LABEL]: 1})],
])('nothing private leaves with %s: caught, uncaught or rejected', async (_name, makeError) => {
  const {sent, reportCrash} = await boot(DSN);
  reportCrash(makeError());
  await uncaughtHandler(makeError(), true);
  rejectionTracker.onUnhandled(1, makeError());
  await settle();
  expect(sent).toHaveLength(3);
  expect(sent.join()).not.toMatch(PRIVATE);
});

test('an uncaught error is marked as a crash, and still reaches React Native', async () => {
  const {events} = await boot(DSN);
  const error = new TypeError('Broken');
  await uncaughtHandler(error, true);
  await settle();
  expect(events()[0].level).toBe('fatal');
  expect(events()[0].exception.values[0].mechanism.handled).toBe(false);
  expect(defaultHandler).toHaveBeenLastCalledWith(error, true);
});

test.each([
  ['never answers', () => new Promise<number>(() => {})],
  ['refuses', () => Promise.reject(new Error('429'))],
])('a Sentry that %s neither throws nor keeps the app waiting', async (_name, answer) => {
  const {native, reportCrash} = await boot(DSN);
  native.captureEnvelope.mockImplementation(answer);
  expect(reportCrash(new Error('First'))).toBeUndefined();
  await settle();
  expect(reportCrash(new Error('Second'))).toBeUndefined();
  await settle();
  expect(native.captureEnvelope).toHaveBeenCalledTimes(2);
});
