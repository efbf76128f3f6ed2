import {GATE_CONFIDENCE, GATE_DB} from '../limits';
import type {Priors} from '../tracks/priors';
import {hopsIn, isTooShort} from '../units';
import {LONGEST_SWING_HOPS} from './glide';
import type {Segment} from './segment';
import {FAR_CENTS, NEAR_CENTS} from './steps';

/** What a segment is, judged alone. */
type SegmentClass = 'note' | 'gated' | 'short' | 'spoken' | 'moving' | 'struck';

/** A finger holds a string at one length, while a voice wanders by this many cents a hop, at C5. */
const SPEECH_WANDER_CENTS = 3.5;
const SPEECH_PITCH = 7200;

/** Syllables are low and short. These lower the speech score for each octave, and each hop. */
const OCTAVE_WEIGHT = 0.8;
const HOP_WEIGHT = 0.01;

/** In doubt a sound is a note, and the priors can move the line between the two this far. */
const MOST_SPEECH_SCORE = 0.55;
const SPEECH_WEIGHT = 1.2;

/** A sliding finger that is unsteady seems to stop on its way, but not for this long. */
const SHORTEST_STOP_HOPS = hopsIn(450);

/** No violin string is this inharmonic. Once a piano is known, far less marks a note as the piano's. */
const MOST_STIFFNESS_CENTS = 9;
const PIANO_STIFFNESS_CENTS = 1.5;

/** On a logarithmic scale: above 0 for a sound that is more like speech than like playing. */
export function speechScore({wander, centre, hops, isPlucked}: Segment): number {
  const score =
    Math.log(wander / SPEECH_WANDER_CENTS) -
    (OCTAVE_WEIGHT * (centre - SPEECH_PITCH)) / 1200 -
    HOP_WEIGHT * hops;
  // A plucked string soon sinks into its own echo, and then seems to wander too.
  return isPlucked ? score - SPEECH_WEIGHT : score;
}

/** A short stroke may be no more than one swing of a vibrato, which also goes one way. */
const isSlide = ({glideCents, isOnTheWay, isCutBefore, hops}: Segment) =>
  (isOnTheWay && hops < SHORTEST_STOP_HOPS) ||
  (glideCents > NEAR_CENTS && (isCutBefore || hops > LONGEST_SWING_HOPS));

/** The notes of a trill that were too quick to be cut apart lie on either side of their centre. */
const isTrill = ({strayCents}: Segment) => strayCents > FAR_CENTS / 2;

const mostStiffnessCents = (piano: number) =>
  MOST_STIFFNESS_CENTS * (PIANO_STIFFNESS_CENTS / MOST_STIFFNESS_CENTS) ** piano;

export function classify(segment: Segment, {speech, piano}: Priors): SegmentClass {
  if (segment.power < GATE_DB || segment.confidence < GATE_CONFIDENCE) {
    return 'gated';
  }
  if (isTooShort(segment.endMs - segment.startMs)) {
    return 'short';
  }
  if (speechScore(segment) + SPEECH_WEIGHT * speech > MOST_SPEECH_SCORE) {
    return 'spoken';
  }
  if (isSlide(segment) || isTrill(segment)) {
    return 'moving';
  }
  return segment.stiffness > mostStiffnessCents(piano) ? 'struck' : 'note';
}
