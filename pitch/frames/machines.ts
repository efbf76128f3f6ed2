import {isSameVoice} from './voice';

const MAINS_HZ = [50, 60];

/** The grid holds its frequency to well within 0.5 %, and its hum lies mostly under 300 Hz. */
const MAINS_SLACK = 0.005;
const HIGHEST_HUM_HZ = 310;

/** −20 dBFS. Nobody practises in a louder hum, so that is a tone being played. */
const LOUDEST_HUM_POWER = 0.01;

/** 3 s, which is longer than most bows. */
const PATIENCE_HOPS = 260;

export const isMainsHum = (hz: number, power: number) =>
  power < LOUDEST_HUM_POWER &&
  hz < HIGHEST_HUM_HZ &&
  MAINS_HZ.some(mainsHz => Math.abs(Math.round(hz / mainsHz) * mainsHz - hz) < MAINS_SLACK * hz);

/**
 * Makes a function that is given each faint or out-of-range pitch, and says when one has gone on
 * for so long that it is a fan or a fridge, and part of the room.
 */
export function createMachineTest() {
  let lastHz = 0;
  let hops = 0;
  return function isMachine(hz: number): boolean {
    hops = isSameVoice(hz, lastHz) ? hops + 1 : 0;
    lastHz = hz;
    return hops > PATIENCE_HOPS;
  };
}
