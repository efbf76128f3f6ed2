import {GATE_CONFIDENCE, GATE_DB} from '../limits';
import type {Segment} from './segment';

/** What a segment is, judged alone. */
export type Verdict = 'note' | 'faint' | 'struck' | 'gliding' | 'short' | 'background' | 'ringing';

/** 80 ms, less what the edges can be out by. */
const SHORTEST_MS = 76;

/** In a run each note's edges are hidden by its neighbours, so it seems shorter still. */
const AMID_PLAYING_MS = 10;

/** No string's partials lie this far from harmonics: that is noise. */
const MOST_MISFIT_CENTS = 12.5;

/** A note leads for five hops, is heard in half of its hops, and is mostly near the loudest. */
const LEAST_LED_HOPS = 5;
const LEAST_HEARD_SHARE = 0.5;
const LEAST_MARGIN_DB = -6;

/** A slide keeps going one way, so that its two halves lie this far apart. */
const SLIDE_GLIDE_CENTS = 2.5;
const SLIDE_TRAVEL_CENTS = 70;

/** Less is enough when the finger came there by the same slide. */
const STEP_TRAVEL_CENTS = 28;

/** People speak below C5, children too. */
export const HIGHEST_SPEECH_PITCH = 7150;

/**
 * A finger holds a string at one length, while a voice never stops moving. The limit, in cents a
 * hop, is halved amid talk and doubled amid playing.
 */
const SPEECH_WANDER_CENTS = 4;
const MOST_WANDER_CENTS = 20;

/** A sound that came to light without growing, and then fell or seldom led, was there before. */
const LEAST_ONSET = 0.25;
const RINGING_FALL_DB = 3;

/** No syllable is this steady, in cents a hop, or this long. */
const STRING_WANDER_CENTS = 1.5;
const LONGEST_SYLLABLE_HOPS = 35;

export const isBeyondSpeech = ({centre, wander, hops}: Segment) =>
  centre > HIGHEST_SPEECH_PITCH || wander < STRING_WANDER_CENTS || hops > LONGEST_SYLLABLE_HOPS;

const mostWanderCents = (pitch: number, talk: number) =>
  pitch < HIGHEST_SPEECH_PITCH ? SPEECH_WANDER_CENTS / 2 ** talk : MOST_WANDER_CENTS;

function isGliding({glide, travel, wander, centre, opening, hops}: Segment, talk: number): boolean {
  const isSlide =
    Math.abs(glide) > SLIDE_GLIDE_CENTS &&
    Math.abs(travel) > (opening === 'step' ? STEP_TRAVEL_CENTS : SLIDE_TRAVEL_CENTS);
  return (
    isSlide ||
    wander > mostWanderCents(centre, hops > LONGEST_SYLLABLE_HOPS ? Math.min(0, talk) : talk)
  );
}

const isBackground = ({ledHops, heardHops, hops, margin, confidence, misfit}: Segment) =>
  ledHops < LEAST_LED_HOPS ||
  heardHops < LEAST_HEARD_SHARE * hops ||
  margin < LEAST_MARGIN_DB ||
  misfit > MOST_MISFIT_CENTS ||
  confidence < GATE_CONFIDENCE;

/** `talk` runs from −1 amid playing to 1 amid talk. */
export function verdictOn(segment: Segment, talk: number): Verdict {
  if (segment.opening === 'held') {
    return 'note';
  }
  if (isBackground(segment)) {
    return 'background';
  }
  if (isGliding(segment, talk)) {
    return 'gliding';
  }
  if (segment.isStruck) {
    return 'struck';
  }
  if (segment.endMs - segment.startMs < SHORTEST_MS + AMID_PLAYING_MS * Math.min(0, talk)) {
    return 'short';
  }
  if (segment.peakPower < GATE_DB) {
    return 'faint';
  }
  const isLeftOver = segment.opening === 'entry' && segment.onset < LEAST_ONSET;
  return isLeftOver && (segment.fallDb > RINGING_FALL_DB || segment.ledHops < segment.hops / 2)
    ? 'ringing'
    : 'note';
}
