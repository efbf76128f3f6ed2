// What Live makes of one reading. It remembers nothing: all smoothing and holding is the engine's.
import {toTenths, type HeardNote, type Hint, type PitchReading, type Reading} from '../../pitch';
import type {Finger} from '../../practice/music/fingerboard';
import {intonationOf, wholeCents, type Intonation} from '../../practice/music/intonation';
import {isInKey, spell, type Key, type Spelled} from '../../practice/music/key';
import type {Follower} from '../../practice/analysis';
import {pureIntervalCents} from '../../practice/music/temperament';

/** Nearer than this to pure, a double stop beats too slowly to be heard on a note of usual length. */
const PURE_WITHIN_CENTS = 4;

/** A pitch that is nearer than this to a note is seldom a miss of its neighbour. */
const DOUBTFUL_FROM_CENTS = 25;

/** What a pitch is judged by. */
export interface Judge {
  follower: Follower;
  /** The session's notes so far. */
  notes: readonly HeardNote[];
  toleranceCents: number;
  /** Chosen by the player, or accepted from an offer. */
  key: Key | null;
}

export interface SpelledNote {
  midi: number;
  spelled: Spelled | null;
}

/** The note that was meant, and how far the pitch is from where that note is in tune. */
export interface MeantNote extends SpelledNote {
  cents: number;
  intonation: Intonation;
  isInKey: boolean;
}

export interface DoubleStop {
  lower: SpelledNote;
  upper: SpelledNote;
  /** Whole cents, and 0 if it sounds pure. Null for an interval that has no pure size. */
  widerThanPureCents: number | null;
}

/** The number, the colour and the needle all come from this one value, so they always agree. */
export interface ShownPitch extends SpelledNote {
  /** Whole cents from the equal-tempered note. */
  cents: number;
  /** The middle of the band, in the same cents. */
  targetCents: number;
  intonation: Intonation;
  isInKey: boolean;
  /** Only when the pitch is nearer to a neighbour than to the note that was meant. */
  farOff: (SpelledNote & {direction: 'flat' | 'sharp'; finger: Finger | null}) | null;
  /** It may as well be the neighbouring note, missed from the other side. */
  isInDoubt: boolean;
  doubleStop: DoubleStop | null;
  /** Off its own target only because it is tuned pure to the other string, which is in tune. */
  isTunedPure: boolean;
}

export interface Display {
  pitch: ShownPitch | null;
  hint: Hint | null;
}

export const BLANK_DISPLAY: Display = {pitch: null, hint: null};

type Pitch = Pick<PitchReading, 'midi' | 'cents'>;

/** Without a key, Settings spells the note. */
const namedIn = (key: Key | null, midi: number) => ({
  midi,
  spelled: key && spell(midi, key),
  isInKey: !key || isInKey(midi, key),
});

export function meantNoteOf(pitch: Pitch, judge: Judge): MeantNote {
  const {midi, cents} = judge.follower.meaningOf(pitch.midi, pitch.cents);
  const intonation = intonationOf(toTenths(cents), judge.toleranceCents);
  return {...namedIn(judge.key, midi), cents, intonation};
}

function doubleStopOf(first: Pitch, second: Pitch, judge: Judge): DoubleStop {
  const [lower, upper] = first.midi <= second.midi ? [first, second] : [second, first];
  const nameOf = (pitch: Pitch) => {
    const {midi, spelled} = meantNoteOf(pitch, judge);
    return {midi, spelled};
  };
  const names = {lower: nameOf(lower), upper: nameOf(upper)};
  // The names say which interval was meant, however far from it the fingers are.
  const pureCents = pureIntervalCents(100 * (names.upper.midi - names.lower.midi));
  if (pureCents === null) {
    return {...names, widerThanPureCents: null};
  }
  const playedCents = Math.abs(100 * (upper.midi - lower.midi) + upper.cents - lower.cents);
  const wider = Math.round(playedCents - pureCents);
  return {...names, widerThanPureCents: Math.abs(wider) <= PURE_WITHIN_CENTS ? 0 : wider};
}

/** "Between" says that the meant note is unknown, which is untrue once both sides are heard as one note. */
function hintOf({hint}: Reading, {follower}: Judge): Hint | null {
  return typeof hint === 'number' &&
    follower.meaningOf(hint, 49).midi === follower.meaningOf(hint + 1, -49).midi
    ? null
    : hint;
}

export function displayOf(reading: Reading, judge: Judge): Display {
  if (reading.kind !== 'pitch') {
    return {pitch: null, hint: hintOf(reading, judge)};
  }
  const {follower, toleranceCents, key} = judge;
  const {second} = reading;
  const meant = follower.meaningOf(reading.midi, reading.cents);
  const isFarOff = meant.midi !== reading.midi;

  const midi = key ? meant.midi : reading.midi;
  const targetCents = follower.targetCents(midi);
  // Rounded, so that a sum of tenths cannot stray over the band's edge.
  const offCents = toTenths(reading.cents + 100 * (reading.midi - midi) - targetCents);
  const intonation = intonationOf(offCents, toleranceCents);
  const doubleStop = second && doubleStopOf(reading, second, judge);

  return {
    pitch: {
      ...namedIn(key, midi),
      cents: Math.round(targetCents) + wholeCents(offCents, toleranceCents),
      targetCents: Math.round(targetCents),
      intonation,
      farOff: isFarOff
        ? {
            midi: meant.midi,
            spelled: meant.spelled,
            direction: meant.midi > reading.midi ? 'flat' : 'sharp',
            finger: meant.finger,
          }
        : null,
      isInDoubt: !meant.isSure && Math.abs(reading.cents) >= DOUBTFUL_FROM_CENTS,
      doubleStop,
      isTunedPure:
        second !== null &&
        intonation !== 'inTune' &&
        doubleStop?.widerThanPureCents === 0 &&
        meantNoteOf(second, judge).intonation === 'inTune',
    },
    hint: hintOf(reading, judge),
  };
}

export const showsTheSame = (a: Reading, b: Reading): boolean =>
  a.hint === b.hint &&
  (a.kind === 'pitch' && b.kind === 'pitch'
    ? a.midi === b.midi && a.cents === b.cents && a.second === b.second
    : a.kind === b.kind);
