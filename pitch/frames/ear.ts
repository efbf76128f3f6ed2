import {GATE_DB, HIGHEST_HZ} from '../limits';
import {fromDb} from '../units';
import {createFloor} from './floor';
import {createPartials} from './partials';
import {createVoices} from './voices';
import {createWindow} from './window';

const GATE_POWER = fromDb(GATE_DB);

/** Steady noise leaves less than this above its own floor. */
const ABOVE_FLOOR_SHARE = 0.5;

/** When the coarse signal holds under 1 % of the power, it is the alias of a sound above 6 kHz. */
const ALIAS_SHARE = 0.01;

export type Ear = ReturnType<typeof createEar>;

/** From samples to the voices in each window. It knows nothing of notes. */
export function createEar(gainDb: number, onHop: () => void) {
  const window = createWindow(10 ** (gainDb / 20), onHop);
  const floor = createFloor();
  const partials = createPartials(window.coarse, floor.powers);
  const voices = createVoices(partials);
  const ear = {window, floor, partials, voices, isTooHigh: false, update, standsOut};

  function update() {
    partials.update();
    voices.update();
    if (partials.totalPower < ABOVE_FLOOR_SHARE * floor.power) {
      voices.count = 0;
    }
    ear.isTooHigh =
      partials.windowPower < ALIAS_SHARE * window.hopPower && window.hopPower > GATE_POWER;
    if (ear.isTooHigh && voices.count > 0) {
      voices.count = 1;
      voices.loudest = voices.all[0];
      voices.loudest.hz = 2 * HIGHEST_HZ;
    }
  }

  /** Whether there is a sound above the gate, and above the room's own. */
  function standsOut(): boolean {
    return partials.windowPower >= GATE_POWER && partials.totalPower > floor.power;
  }

  return ear;
}
