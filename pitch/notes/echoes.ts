import type {Frame} from '../frames/frame';
import {lastOf} from './segment';

/** The room returns a note 9 dB softer or more, and is done with it within 370 ms. */
const ECHO_SHARE = 0.125;
const ECHO_HOPS = 32;

/** It may return one harmonic best: the first to the fourth, in cents above the note. */
const HARMONIC_CENTS = [0, 1200, 1902, 2400];
const SLACK_CENTS = 40;

/** The echo is that of a note's last 300 ms. */
const ENDING_FRAMES = 26;

const peakPowerOf = (frames: Frame[]) => Math.max(...frames.map(frame => frame.power));

/** Makes a function that is given each would-be note, and says if it is only the last one's echo. */
export function createEchoTest() {
  let last = {pitch: 0, power: 0, hop: -Infinity};

  return function isEcho(frames: Frame[], pitch: number): boolean {
    const before = last;
    last = {pitch, power: peakPowerOf(frames.slice(-ENDING_FRAMES)), hop: lastOf(frames).hop};
    return (
      last.hop - before.hop < ECHO_HOPS &&
      last.power < ECHO_SHARE * before.power &&
      HARMONIC_CENTS.some(cents => Math.abs(pitch - before.pitch - cents) < SLACK_CENTS)
    );
  };
}
