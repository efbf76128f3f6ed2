import {HIGHEST_HZ, LOWEST_HZ} from '../limits';
import {isOpenString} from '../openStrings';
import type {Envelope} from './envelope';
import {createFloor} from './floor';
import type {Frame, NoFrame} from './frame';
import {createLead} from './lead';
import {createMachineTest, isMainsHum} from './machines';
import {createPartials} from './partials';
import {hasOvertones, hasRisen, isDying, isSameVoice, type Voice} from './voice';
import {createVoiceFinder} from './voices';
import {measurePeriod, type YinResult} from './yin';

/** The gates: a window under −50 dBFS, or under this confidence, has no pitch. */
const GATE_POWER = 1e-5;
const GATE_CONFIDENCE = 0.85;

/** Under −75 dBFS a pitch is too distant to be the player's. */
const AUDIBLE_POWER = 3e-8;

/** Steady noise leaves less than this above its own floor. */
const ABOVE_FLOOR_SHARE = 0.5;

/** With more than 7 % of other sound YIN errs by a cent or more, and the harmonics do better. */
const ALONE_SHARE = 0.93;

/** A second voice within 5 dB of the first is another string, and not a drone. */
const DOUBLE_STOP_SHARE = 0.3;

/** Until a note fills the window, only YIN can read it. */
const FILLING_HOPS = 3;

/** When the coarse signal holds under 1 % of the power, it is the alias of a sound above 6 kHz. */
const ALIAS_SHARE = 0.01;

/** Bow noise and a mute still leave a string 2 % of its power in its other harmonics. */
const PURE_TOP_SHARE = 0.98;

const NO_PERIOD: YinResult = {hz: 0, confidence: 0, power: 0};

/** Whether `next` could be the note after `last`, and not a beep or an older sound beside it. */
const mayReplace = (next: Voice, last: Voice) =>
  next.hz >= LOWEST_HZ && hasRisen(next) && (hasOvertones(next) || isDying(last));

/** Makes a function that says what the window holds. Call it once a hop. */
export function createAnalyser(
  samples: Int16Array,
  coarse: Float64Array,
  envelope: Envelope,
  a4Hz: number,
) {
  const floor = createFloor();
  const partials = createPartials(coarse, floor.powers);
  const findVoices = createVoiceFinder(partials, hz => isOpenString(pitchOf(hz)));
  const lead = createLead();
  const {held} = lead;
  const isMachine = createMachineTest();
  let hop = 0;

  const pitchOf = (hz: number) => 6900 + 1200 * Math.log2(hz / a4Hz);

  const measure = ({hz}: Voice) => (hz > 0 ? measurePeriod(samples, hz) : NO_PERIOD);

  function noPitch(): NoFrame {
    const standsOut = partials.windowPower >= GATE_POWER && partials.totalPower > floor.power;
    return {kind: standsOut ? 'unclear' : 'silent', hop, pitch: 0};
  }

  const gatedOut = (kind: 'faint' | 'outOfRange', hz: number): NoFrame =>
    isMainsHum(hz, partials.windowPower)
      ? {kind: 'silent', hop, pitch: 0}
      : {kind, hop, pitch: pitchOf(hz)};

  function frameOf(voice: Voice, other: Voice, yin: YinResult): Frame | NoFrame {
    if (
      voice.hz === 0 ||
      partials.totalPower < ABOVE_FLOOR_SHARE * floor.power ||
      partials.windowPower < AUDIBLE_POWER
    ) {
      return noPitch();
    }
    // With two strings sounding, the confidence is that of the two together.
    const explainedPower = voice.freshPower + (other.hz >= LOWEST_HZ ? other.freshPower : 0);
    const confidence = Math.max(yin.confidence, Math.min(1, explainedPower / partials.totalFresh));
    if (confidence < GATE_CONFIDENCE) {
      return noPitch();
    }
    const isLoud = partials.windowPower >= GATE_POWER;
    const isAlias = Math.max(envelope.hopPower, partials.windowPower) < ALIAS_SHARE * yin.power;
    if (voice.hz < LOWEST_HZ || voice.hz > HIGHEST_HZ || isAlias) {
      return isLoud || isAlias ? gatedOut('outOfRange', voice.hz) : noPitch();
    }
    if (!isLoud) {
      return isDying(voice) ? noPitch() : gatedOut('faint', voice.hz);
    }
    if (lead.isLeftOver(voice)) {
      return {kind: 'silent', hop, pitch: 0};
    }
    const isNew = !isSameVoice(voice.hz, held.hz) || held.hops < FILLING_HOPS;
    const isPrompt =
      yin.confidence >= GATE_CONFIDENCE &&
      (isNew || voice.power > ALONE_SHARE * partials.windowPower);
    return {
      kind: 'pitch',
      hop,
      pitch: pitchOf(isPrompt ? yin.hz : voice.hz),
      confidence,
      roughness: 1 - yin.confidence,
      power: voice.power,
      isPrompt,
      isPure: voice.topPower > PURE_TOP_SHARE * voice.power,
      isFading: lead.isFading(voice),
      waitedHops: lead.waitedHops(voice),
      otherPitch: other.hz && pitchOf(other.hz),
      otherPower: other.power,
    };
  }

  return function analyse(): Frame | NoFrame {
    hop++;
    partials.update();
    const {first, second} = findVoices(held.hops > FILLING_HOPS ? held.hz : 0);
    let voice = lead.choose(first, second);
    let other = voice === first ? second : first;
    let yin = measure(voice);
    // A note that has just ended still fills most of the window, but not its newest part.
    if (yin.confidence < GATE_CONFIDENCE && mayReplace(other, voice)) {
      const otherYin = measure(other);
      if (otherYin.confidence >= GATE_CONFIDENCE) {
        [voice, other, yin] = [other, voice, otherYin];
      }
    }
    const frame = frameOf(voice, other, yin);
    lead.follow(frame.kind === 'pitch' ? voice : null);
    const isGatedOut = frame.kind === 'faint' || frame.kind === 'outOfRange';
    const isDoubleStop =
      held.hz > 0 && other.hz >= LOWEST_HZ && other.power > DOUBLE_STOP_SHARE * voice.power;
    const playedHz = isGatedOut && !isMachine(voice.hz) ? voice.hz : held.hz;
    floor.learn(partials.spectrum, playedHz, isDoubleStop ? other.hz : 0);
    return frame;
  };
}
