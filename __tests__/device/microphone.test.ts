import fc from 'fast-check';
import {Buffer} from 'node:buffer';
import {HOP_SAMPLES, SAMPLE_RATE_HZ} from '../../pitch/limits';
import {quietRoom} from '../support/fakeAudioStream';
import {bootPhone, type PhoneOptions} from '../support/nativeFakes';

const zeros = (ms: number) => new Int16Array((ms * SAMPLE_RATE_HZ) / 1000);

function boot(options?: PhoneOptions) {
  const {microphone, os} = bootPhone(options);
  const {openMicrophone} = require('../../device/microphone');
  function open() {
    const heard: number[] = [];
    const reasons: string[] = [];
    const {close} = openMicrophone({
      onSamples: samples => heard.push(...samples),
      onInterrupted: reason => reasons.push(reason),
    });
    return {heard, reasons, close};
  }
  return {microphone, os, open};
}

function expectOff(microphone) {
  expect(microphone).toMatchObject({isOn: false, listenerCount: 0});
  expect(jest.getTimerCount()).toBe(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('asks for unfiltered mono 44.1 kHz, one hop a chunk', () => {
  const {microphone, open} = boot();
  open();
  expect(microphone.options).toMatchObject({
    sampleRate: 44100,
    channels: 1,
    bitsPerSample: 16,
    audioSource: 6,
    bufferSize: 2 * HOP_SAMPLES,
  });
});

test('passes on every sample, whatever the lengths of the chunks', () => {
  const {microphone, open} = boot();
  fc.assert(
    fc.property(fc.array(fc.int16Array({maxLength: 600, size: 'max'})), chunks => {
      const {heard, close} = open();
      chunks.forEach(chunk => microphone.deliver(Buffer.from(chunk.buffer)));
      close();
      expect(heard).toEqual(chunks.flatMap(chunk => [...chunk]));
    }),
    {seed: 1, numRuns: 50},
  );
});

test('after close, even twice, the microphone is off and late events are dropped', () => {
  const {microphone, open} = boot();
  const {heard, reasons, close} = open();
  close();
  close();
  expectOff(microphone);
  microphone.deliver(Buffer.from([1, 2]));
  microphone.interrupt('call');
  expect({heard, reasons}).toEqual({heard: [], reasons: []});
});

test('closing an old handle again leaves a newer one listening', () => {
  const {microphone, open} = boot();
  const first = open();
  first.close();
  const second = open();
  first.close();
  microphone.hear(quietRoom(100));
  expect(first.heard).toEqual([]);
  expect(second.heard.length).toBeGreaterThan(0);
});

test.each(['call', 'otherApp', 'muted', 'failed'])('reports "%s" once, and turns off', reason => {
  const {microphone, open} = boot();
  const {reasons} = open();
  microphone.interrupt(reason);
  microphone.interrupt('failed');
  expect(reasons).toEqual([reason]);
  expectOff(microphone);
});

test('a microphone that cannot open says why, after openMicrophone has returned', async () => {
  const {microphone, open} = boot();
  microphone.heldBy = 'call';
  const {reasons} = open();
  expect(reasons).toEqual([]);
  await jest.advanceTimersByTimeAsync(0);
  expect(reasons).toEqual(['call']);
  expectOff(microphone);
});

test('opening without permission ends in an interruption, not a crash', async () => {
  const {microphone, os, open} = boot({access: 'denied'});
  const {reasons} = open();
  await jest.advanceTimersByTimeAsync(0);
  microphone.hear(quietRoom(3200));
  expect(reasons).toEqual([os === 'ios' ? 'muted' : 'failed']);
});

describe('zeros', () => {
  test('for three seconds are a muted microphone', () => {
    const {microphone, open} = boot();
    const {reasons} = open();
    microphone.hear(zeros(2900));
    expect(reasons).toEqual([]);
    microphone.hear(zeros(200));
    expect(reasons).toEqual(['muted']);
    expectOff(microphone);
  });

  test('do not add up across the faintest sound, so a silent room goes on', () => {
    const {microphone, open} = boot();
    const {reasons} = open();
    [zeros(2500), quietRoom(20), zeros(2500), quietRoom(10_000)].forEach(microphone.hear);
    expect(reasons).toEqual([]);
  });
});

describe('a stall', () => {
  test('is reported two seconds after the last chunk; empty chunks do not count', () => {
    const {microphone, open} = boot();
    const {reasons} = open();
    microphone.hear(quietRoom(100));
    jest.advanceTimersByTime(1900);
    microphone.deliver(Buffer.alloc(0));
    expect(reasons).toEqual([]);
    jest.advanceTimersByTime(100);
    expect(reasons).toEqual(['stalled']);
    expectOff(microphone);
  });

  test('is given five seconds before the first chunk', () => {
    const {reasons} = boot().open();
    jest.advanceTimersByTime(4900);
    expect(reasons).toEqual([]);
    jest.advanceTimersByTime(100);
    expect(reasons).toEqual(['stalled']);
  });

  test('is not seen in a blocked thread, whose timer runs before its queued chunks', () => {
    const {microphone, open} = boot();
    const {reasons} = open();
    for (let block = 0; block < 10; block++) {
      microphone.hear(quietRoom(100));
      jest.setSystemTime(Date.now() + 60_000);
      jest.runOnlyPendingTimers();
    }
    expect(reasons).toEqual([]);
  });
});
