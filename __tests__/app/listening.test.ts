import {samplesIn, silence} from '../../synth/sound';
import {sineTones} from '../../synth/tones';
import {launchApp, tonesOffBy} from '../support/phoneApp';

const MINUTE_MS = 60_000;

async function launchAndPlay() {
  const app = await launchApp();
  await app.tap('Start');
  await app.play(tonesOffBy(0, 30));
  return app;
}

const expectListening = (phone, on: boolean) =>
  expect({microphone: phone.microphone.isOn, awake: phone.isKeptAwake}).toEqual({
    microphone: on,
    awake: on,
  });

test('Live reads the note, and the microphone and the screen are on only while recording', async () => {
  const {phone, tap, play, textOf, open} = await launchApp();
  expectListening(phone, false);
  await tap('Start');
  expectListening(phone, true);

  await play(sineTones([{hz: 449, ms: 1000}]).subarray(0, samplesIn(500)));
  expect(['live-note', 'live-cents', 'live-state'].map(textOf)).toEqual(['A4', '+35', 'sharp']);

  await tap('Pause');
  expectListening(phone, false);
  await tap('Resume');
  expectListening(phone, true);
  await open('History');
  expectListening(phone, true);
  await play(tonesOffBy(0));
  await open('Live');
  await tap('Stop');
  expectListening(phone, false);
  expect(textOf('summary-accuracy')).toMatch(/^50\.0\s%$/);
});

test('with "keep awake" off, the screen may sleep while listening', async () => {
  const {phone, tap, open, toggle} = await launchApp();
  await open('Settings');
  await toggle(/awake/i, false);
  await open('Live');
  await tap('Start');
  expect(phone.microphone.isOn).toBe(true);
  expect(phone.isKeptAwake).toBe(false);
});

test('each interruption pauses with its own banner, and Resume carries on', async () => {
  const {phone, screen, tap, after, play, textOf} = await launchAndPlay();
  const interruptions: [RegExp, () => Promise<void>][] = [
    [/for a call or another app/, () => after(() => phone.microphone.interrupt())],
    [/isn.t available/, () => after(() => phone.microphone.fail())],
    [/gives no signal/, () => play(silence(3200))],
    [/stopped sending sound/, () => after(() => jest.advanceTimersByTime(2000))],
  ];
  for (const [banner, interrupt] of interruptions) {
    await interrupt();
    expect(screen().queryByText(banner)).not.toBeNull();
    expectListening(phone, false);

    await tap('Resume');
    expect(screen().queryByText(banner)).toBeNull();
    await play(tonesOffBy(0));
  }
  expect(textOf('live-count')).toBe(String(2 + interruptions.length));
});

test('Resume during a call pauses again, and says why', async () => {
  const {phone, screen, tap} = await launchAndPlay();
  await tap('Pause');
  phone.microphone.isBusy = true;
  await tap('Resume');
  expect(screen().queryByText(/isn.t available/)).not.toBeNull();
  expectListening(phone, false);
});

test('the background pauses, and after 30 minutes there completes the session', async () => {
  const {phone, screen, after, textOf} = await launchAndPlay();
  async function leaveFor(minutes: number) {
    await after(() => phone.setAppState('background'));
    expectListening(phone, false);
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    await after(() => phone.setAppState('active'));
    await after();
    expectListening(phone, false);
  }

  await after(() => phone.setAppState('inactive'));
  expectListening(phone, true);
  await leaveFor(29);
  expect(screen().queryByText(/in the background/)).not.toBeNull();
  await leaveFor(31);
  expect(textOf('summary-accuracy')).toMatch(/^50\.0\s%$/);
});

test('a session goes on when the views are mounted afresh', async () => {
  const {phone, remount, play, textOf} = await launchAndPlay();
  await remount();
  await play(tonesOffBy(0));
  expectListening(phone, true);
  expect(textOf('live-count')).toBe('3');
});
