import {centsFrom, toTenths} from '../cents';
import type {Ear} from '../frames/ear';
import {isInRange} from '../frames/voices';
import {GATE_CONFIDENCE, GATE_DB, HOP_MS} from '../limits';
import {HIGHEST_SPEECH_PITCH} from '../notes/verdict';
import {medianOf, rangeOf} from '../series';
import type {Company} from '../tracks/company';
import {mostBowedMisfit} from '../tracks/struck';
import type {Track} from '../tracks/track';
import type {Reading} from '../types';
import {createHints} from './hints';
import {createNeedle} from './needle';
import {createSecondNote} from './secondNote';
import {createSteadying} from './steadying';
import {createUnscoredTone} from './unscored';

const GATE_POWER = 10 ** (GATE_DB / 10);

/** 9 dB under its peak the bow has let go, and the pitch is no longer the player's to correct. */
const RELEASED_DB = 9;

/** Unless this share of it is new: that is the next stroke. */
const NEW_NOVELTY = 0.6;

/** Under −80 dBFS a pitch is too distant to be the player's. */
const AUDIBLE_DB = -80;

/** A pitch under the gate that has fallen this far from its peak is a note dying away. */
const DYING_DB = 6;

/** Beside a piano a sound must first show, for 35 ms, the exact harmonics that a bow gives. */
const BESIDE_PIANO = 0.3;
const PROOF_HOPS = 3;

/** Amid talk a low pitch must first hold still for 90 ms, or keep its place for 350 ms. */
const AMID_TALK = 0.2;
const STILL_HOPS = 8;
const STILL_CENTS = 2;
const PLACE_HOPS = 30;
const PLACE_CENTS = 120;

function mayBeTalk({pitch, motion, count}: Track): boolean {
  return (
    pitch[count - 1] < HIGHEST_SPEECH_PITCH &&
    (count < STILL_HOPS || medianOf(motion, count - STILL_HOPS, count) > STILL_CENTS) &&
    (count < PLACE_HOPS || rangeOf(pitch, count - PLACE_HOPS, count) > PLACE_CENTS)
  );
}

const mayBePiano = ({misfit, count}: Track) =>
  count < PROOF_HOPS || medianOf(misfit, count - PROOF_HOPS, count) > mostBowedMisfit(1);

const isReleased = ({power, peakPower, novelty, count}: Track) =>
  power[count - 1] < peakPower - RELEASED_DB && novelty[count - 1] < NEW_NOVELTY;

/** Decides what Live shows. */
export function createDisplay(
  ear: Ear,
  tracks: Track[],
  company: Company,
  a4Hz: number,
  toleranceCents: number,
) {
  const needle = createNeedle(ear.window, tracks, a4Hz);
  const steady = createSteadying(toleranceCents);
  const unscored = createUnscoredTone();
  const secondNote = createSecondNote();
  const hintFor = createHints();
  let shownAtHop = -Infinity;

  const isBelievable = (track: Track) =>
    !(company.talk > AMID_TALK && mayBeTalk(track)) &&
    !(company.piano > BESIDE_PIANO && mayBePiano(track));

  function isFaint({power, peakPower, count, firstHop, ageHops}: Track): boolean {
    const now = power[count - 1];
    const isOfShownNote = firstHop + count - ageHops <= shownAtHop;
    return (
      now > AUDIBLE_DB &&
      !(isOfShownNote && now < peakPower - DYING_DB) &&
      peakPower - now < 2 * DYING_DB
    );
  }

  function isOutOfRange(): boolean {
    const {voices, isTooHigh} = ear;
    const {loudest} = voices;
    return (
      voices.count > 0 &&
      !isInRange(loudest) &&
      (isTooHigh || loudest.power > GATE_POWER) &&
      loudest.misfit < mostBowedMisfit(company.piano) &&
      voices.confidenceOf(loudest) >= GATE_CONFIDENCE
    );
  }

  function readingAt(hop: number, second: Track | null): Reading {
    const atMs = hop * HOP_MS;
    if (!needle.isUp(hop)) {
      return {kind: unscored.kind ?? (ear.standsOut() ? 'unclear' : 'silent'), atMs, hint: null};
    }
    const {midi, pitch, rawPitch, ageHops} = needle;
    return {
      kind: 'pitch',
      atMs,
      midi,
      cents: toTenths(steady(atMs, midi, centsFrom(midi, pitch), ageHops)),
      rawCents: toTenths(rawPitch - 100 * midi),
      second: secondNote(hop, midi, second),
      hint: null,
    };
  }

  return {
    unscored,

    /** Call it every hop, with the lead and the other string of a double stop. */
    read(hop: number, lead: Track | null, second: Track | null): Reading {
      const track = lead && isBelievable(lead) ? lead : null;
      const isLoud = track !== null && track.power[track.count - 1] >= GATE_DB;
      if (isLoud) {
        shownAtHop = hop;
      }
      if (isLoud && !isReleased(track)) {
        needle.follow(hop, track);
      }
      const isTooSoft =
        track !== null &&
        !isLoud &&
        track.confidence[track.count - 1] >= GATE_CONFIDENCE &&
        isFaint(track);
      const missedGate = isTooSoft ? 'faint' : !isLoud && isOutOfRange() ? 'outOfRange' : null;
      unscored.hear(missedGate, ear.voices.loudest);
      const reading = readingAt(hop, second);
      reading.hint = hintFor(reading);
      return reading;
    },
  };
}
