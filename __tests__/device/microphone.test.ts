import fc from 'fast-check';
import {FULL_SCALE, HOP_SAMPLES, SAMPLE_RATE_HZ} from '../../pitch/limits';
import {quietRoom} from '../support/fakeRecorder';
import {bootPhone, type PhoneOptions} from '../support/nativeFakes';

const zeros = (ms: number) => new Int16Array((ms * SAMPLE_RATE_HZ) / 1000);

const settle = () => jest.advanceTimersByTimeAsync(0);

function boot(options?: PhoneOptions) {
  const {microphone} = bootPhone(options);
  const {openMicrophone} = require('../../device/microphone');
  function begin() {
    const heard: number[] = [];
    const reasons: string[] = [];
    const {close} = openMicrophone({
      onSamples: samples => heard.push(...samples),
      onInterrupted: reason => reasons.push(reason),
    });
    return {heard, reasons, close};
  }
  async function open() {
    const opened = begin();
    await settle();
    return opened;
  }
  return {microphone, begin, open};
}

async function expectOff(microphone) {
  await settle();
  expect(microphone).toMatchObject({isOn: false, options: {focus: false, isSessionActive: false}});
  expect(microphone.listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('asks for unfiltered mono 44.1 kHz, one hop a chunk', async () => {
  const {microphone, open} = boot();
  await open();
  expect(microphone.options).toMatchObject({
    sampleRate: 44100,
    channelCount: 1,
    bufferLength: HOP_SAMPLES,
    iosCategory: 'record',
    iosMode: 'measurement',
    // No Bluetooth headset's microphone.
    iosOptions: [],
  });
});

test('passes on every sample, whatever the lengths of the chunks', async () => {
  const {microphone, open} = boot();
  await fc.assert(
    fc.asyncProperty(fc.array(fc.int16Array({maxLength: 600, size: 'max'})), async chunks => {
      const {heard, close} = await open();
      chunks.forEach(chunk =>
        microphone.deliver(Float32Array.from(chunk, sample => sample / FULL_SCALE)),
      );
      close();
      expect(heard).toEqual(chunks.flatMap(chunk => [...chunk]));
    }),
    {seed: 1, numRuns: 50},
  );
});

test('after close, even twice, the microphone is off and late events are dropped', async () => {
  const {microphone, open} = boot();
  const {heard, reasons, close} = await open();
  close();
  close();
  microphone.deliver(Float32Array.of(0.5));
  microphone.interrupt();
  await expectOff(microphone);
  expect({heard, reasons}).toEqual({heard: [], reasons: []});
});

test('a sample past full scale is clipped', async () => {
  const {microphone, open} = boot();
  const {heard} = await open();
  microphone.deliver(Float32Array.of(1, 1.2, -1, -1.2));
  expect(heard).toEqual([32767, 32767, -32768, -32768]);
});

test('however quickly it is opened and closed, the last call decides', async () => {
  const {microphone, begin, open} = boot();
  begin().close();
  await expectOff(microphone);
  begin().close();
  const {heard, reasons} = await open();
  microphone.hear(quietRoom(100));
  expect(reasons).toEqual([]);
  expect(heard.length).toBeGreaterThan(0);
});

test('closing an old handle again leaves a newer one listening', async () => {
  const {microphone, open} = boot();
  const first = await open();
  first.close();
  const second = await open();
  first.close();
  microphone.hear(quietRoom(100));
  expect(first.heard).toEqual([]);
  expect(second.heard.length).toBeGreaterThan(0);
});

test.each([
  ['otherApp', 'interrupt'],
  ['failed', 'fail'],
])('reports "%s" once, and turns off', async (reason, event) => {
  const {microphone, open} = boot();
  const {reasons} = await open();
  microphone.interrupt('ended');
  expect(reasons).toEqual([]);
  microphone[event]();
  microphone.fail();
  expect(reasons).toEqual([reason]);
  await expectOff(microphone);
});

test.each([
  ['is busy', 'granted', true],
  ['is not allowed', 'denied', false],
] as const)(
  'a microphone that %s fails, after openMicrophone has returned',
  async (_, access, isBusy) => {
    const {microphone, begin} = boot({access});
    microphone.isBusy = isBusy;
    const {reasons} = begin();
    expect(reasons).toEqual([]);
    await expectOff(microphone);
    expect(reasons).toEqual(['failed']);
  },
);

describe('zeros', () => {
  test('for three seconds are a muted microphone', async () => {
    const {microphone, open} = boot();
    const {reasons} = await open();
    microphone.hear(zeros(2900));
    expect(reasons).toEqual([]);
    microphone.hear(zeros(200));
    expect(reasons).toEqual(['muted']);
    await expectOff(microphone);
  });

  test('do not add up across the faintest sound, so a silent room goes on', async () => {
    const {microphone, open} = boot();
    const {reasons} = await open();
    [zeros(2500), quietRoom(20), zeros(2500), quietRoom(10_000)].forEach(microphone.hear);
    expect(reasons).toEqual([]);
  });
});

describe('a stall', () => {
  test('is reported two seconds after the last chunk', async () => {
    const {microphone, open} = boot();
    const {reasons} = await open();
    microphone.hear(quietRoom(100));
    jest.advanceTimersByTime(1900);
    expect(reasons).toEqual([]);
    jest.advanceTimersByTime(100);
    expect(reasons).toEqual(['stalled']);
    await expectOff(microphone);
  });

  test('is given five seconds before the first chunk', async () => {
    const {reasons} = await boot().open();
    jest.advanceTimersByTime(4900);
    expect(reasons).toEqual([]);
    jest.advanceTimersByTime(100);
    expect(reasons).toEqual(['stalled']);
  });

  test('is not seen in a blocked thread, whose timer runs before its queued chunks', async () => {
    const {microphone, open} = boot();
    const {reasons} = await open();
    for (let block = 0; block < 10; block++) {
      microphone.hear(quietRoom(100));
      jest.setSystemTime(Date.now() + 60_000);
      jest.runOnlyPendingTimers();
    }
    expect(reasons).toEqual([]);
  });
});
