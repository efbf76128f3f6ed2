import {HIGHEST_HZ, LOWEST_HZ} from '../limits';
import type {Envelope} from './envelope';
import {createFloor} from './floor';
import type {Frame, NoFrame} from './frame';
import {createLead} from './lead';
import {createPartials} from './partials';
import {createVoiceFinder, type Voice} from './voices';
import {measurePeriod} from './yin';

/** The gates: a window under −50 dBFS, or under this confidence, has no pitch. */
const GATE_POWER = 1e-5;
const GATE_CONFIDENCE = 0.85;

/** Under −75 dBFS a pitch is too distant to be the player's. */
const AUDIBLE_POWER = 3e-8;

/** With more than 7 % of other sound YIN errs by a cent or more, and the harmonics do better. */
const ALONE_SHARE = 0.93;

/** Until a note fills the window, only YIN can read it. */
const FILLING_HOPS = 3;

/** When the coarse signal holds under 1 % of the power, it is the alias of a sound above 6 kHz. */
const ALIAS_SHARE = 0.01;

/** Bow noise and a mute still leave a string 2 % of its power in its other harmonics. */
const PURE_TOP_SHARE = 0.98;

/** 13 dB under its peak, and still falling. */
const FADED_SHARE = 0.05;
const FALLING = 0.8;

/** A faint or out-of-range pitch that lasts 3 s is a machine, and becomes part of the room. */
const PATIENCE_HOPS = 260;

/** The grid holds its frequency to well within 0.5 %, and its hum lies under about 300 Hz. */
const isMainsHum = (hz: number) =>
  hz < 310 &&
  [50, 60].some(mainsHz => Math.abs(Math.round(hz / mainsHz) * mainsHz - hz) < hz / 200);

/** Makes a function that says what the window holds. Call it once a hop. */
export function createAnalyser(
  samples: Int16Array,
  coarse: Float64Array,
  envelope: Envelope,
  a4Hz: number,
) {
  const floor = createFloor();
  const partials = createPartials(coarse, floor.powers);
  const findVoices = createVoiceFinder(partials);
  const lead = createLead();
  const {held} = lead;
  const ungated = {hz: 0, hops: 0};
  let hop = 0;

  const pitchOf = (hz: number) => 6900 + 1200 * Math.log2(hz / a4Hz);

  function noPitch(): NoFrame {
    const standsOut = partials.windowPower >= GATE_POWER && partials.totalPower > floor.power;
    return {kind: standsOut ? 'unclear' : 'silent', hop, pitch: 0};
  }

  function gatedOut(kind: 'faint' | 'outOfRange', hz: number): NoFrame {
    if (isMainsHum(hz)) {
      return {kind: 'silent', hop, pitch: 0};
    }
    ungated.hops = Math.abs(hz / ungated.hz - 1) < 0.03 ? ungated.hops + 1 : 0;
    ungated.hz = hz;
    return {kind, hop, pitch: pitchOf(hz)};
  }

  function frameOf(voice: Voice, other: Voice): Frame | NoFrame {
    if (
      voice.hz === 0 ||
      partials.totalPower < floor.power / 2 ||
      partials.windowPower < AUDIBLE_POWER
    ) {
      return noPitch();
    }
    const yin = measurePeriod(samples, voice.hz);
    // With two strings sounding, the confidence is that of the two together.
    const explainedPower = voice.freshPower + (other.hz >= LOWEST_HZ ? other.freshPower : 0);
    const confidence = Math.max(yin.confidence, Math.min(1, explainedPower / partials.totalFresh));
    if (confidence < GATE_CONFIDENCE) {
      return noPitch();
    }
    const isLoud = partials.windowPower >= GATE_POWER;
    const isAlias =
      envelope.hopPower < ALIAS_SHARE * yin.power &&
      yin.power > 0 &&
      voice.power > voice.earlierPower / 2;
    if (voice.hz < LOWEST_HZ || voice.hz > HIGHEST_HZ || isAlias) {
      return isLoud || isAlias ? gatedOut('outOfRange', voice.hz) : noPitch();
    }
    if (lead.isLeftOver(voice)) {
      return {kind: 'silent', hop, pitch: 0};
    }
    if (!isLoud) {
      return gatedOut('faint', voice.hz);
    }
    const isHeld = lead.isHeld(voice);
    const isNew = !isHeld || held.hops < FILLING_HOPS;
    const isPrompt =
      yin.confidence >= GATE_CONFIDENCE &&
      (isNew || voice.power > ALONE_SHARE * partials.windowPower);
    return {
      kind: 'pitch',
      hop,
      pitch: pitchOf(isPrompt ? yin.hz : voice.hz),
      confidence,
      power: voice.power,
      isPrompt,
      isPure: voice.topPower > PURE_TOP_SHARE * voice.power,
      isFading:
        isHeld &&
        voice.power < FADED_SHARE * held.peakPower &&
        voice.power < FALLING * voice.earlierPower,
      waitedHops: lead.waitedHops(voice),
      otherPitch: other.hz && pitchOf(other.hz),
      otherPower: other.power,
    };
  }

  return function analyse(): Frame | NoFrame {
    hop++;
    partials.update();
    const {first, second} = findVoices(held.hops > FILLING_HOPS ? held.hz : 0);
    const voice = lead.choose(first, second);
    const frame = frameOf(voice, voice === first ? second : first);
    lead.follow(frame.kind === 'pitch' ? voice : null);
    const isAwaited = frame.kind !== 'pitch' && frame.pitch > 0 && ungated.hops < PATIENCE_HOPS;
    floor.learn(partials.spectrum, isAwaited ? voice.hz : held.hz);
    return frame;
  };
}
