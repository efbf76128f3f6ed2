import {GATE_DB, HIGHEST_HZ} from '../limits';
import {fromDb} from '../units';
import {createNoiseFloor} from './noiseFloor';
import {createPartials} from './partials';
import {createCandidates} from './candidates';
import {createDrone} from '../drone/drone';
import {createTransform} from './spectrum';
import {createWindow} from './window';

const GATE_POWER = fromDb(GATE_DB);

/** Peaks that add up to less than this share of the noise floor are the noise's own. */
const ABOVE_FLOOR_SHARE = 0.5;

/** When the coarse signal holds under 1 % of the power, it is the alias of a sound above 6 kHz. */
const ALIAS_SHARE = 0.01;

export type Frame = ReturnType<typeof createFrame>;

/** From samples to the candidates in each window. It knows nothing of notes. */
export function createFrame(gainDb: number, onHop: () => void, isPianoPlaying: () => boolean) {
  const window = createWindow(10 ** (gainDb / 20), onHop);
  const floor = createNoiseFloor();
  const transform = createTransform();
  const drone = createDrone(transform, floor, isPianoPlaying);
  const partials = createPartials(spectrum => {
    transform.writePowers(window.coarse, spectrum);
    drone.removeFrom(spectrum);
  }, floor.powers);
  const candidates = createCandidates(partials);
  const frame = {window, floor, drone, partials, candidates, isTooHigh: false, update, standsOut};

  function update() {
    partials.update();
    if (partials.totalPower < ABOVE_FLOOR_SHARE * floor.broadbandPower) {
      candidates.count = 0;
    } else {
      candidates.update();
    }
    frame.isTooHigh =
      partials.windowPower + drone.cancelledPower < ALIAS_SHARE * window.hopPower &&
      window.hopPower > GATE_POWER;
    if (frame.isTooHigh && candidates.count > 0) {
      // The alias must not pass for a note, so it is given a pitch that is out of range.
      candidates.count = 1;
      candidates.loudest = candidates.all[0];
      candidates.loudest.hz = 2 * HIGHEST_HZ;
    }
  }

  /** Whether there is a sound above the gate, and above the room's own. */
  function standsOut(): boolean {
    return partials.windowPower >= GATE_POWER && partials.totalPower > floor.power;
  }

  return frame;
}
