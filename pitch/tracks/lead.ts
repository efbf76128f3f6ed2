import {GATE_DB} from '../limits';
import type {Company} from './company';
import {isStruck, KNOWN_PIANO, mostBowedMisfit} from './struck';
import type {Track, TrackState} from './track';

/** 20 dB under its own peak, a voice is only ringing. */
const RINGING_DB = 20;

/** A voice is background 10 dB under the loudest; or 12 dB under the last notes, unless it is new. */
const UNDER_LOUDEST_DB = 10;
const UNDER_RECENT_DB = 12;
const NEW_ONSET = 0.5;
const FORGETTING_DB = 0.13;

/** A struck string shows itself within 190 ms. */
const STRUCK_HOPS = 16;

/** The lead keeps its place against a voice 3 dB louder, but not against a new one 14 dB softer. */
const HELD_DB = 3;
const NOVEL_DB = 17;

/** A second string is within 11 dB of the first, and holds its level beside it for 140 ms. */
const SECOND_DB = 11;
const SECOND_SAG_DB = 5;
const SECOND_HOPS = 12;

const newest = (column: Float64Array, track: Track) => column[track.count - 1];

/** Even a live room lets go of a note by 3 dB in 70 ms. */
const DYING_DB = 3;
const DYING_HOPS = 6;

const isDying = ({comb, count}: Track) =>
  comb[count - 1] < comb[Math.max(0, count - 1 - DYING_HOPS)] - DYING_DB;

/** Gives each track its state, and picks the one that the player is listening to. */
export function createLead(tracks: Track[], company: Company) {
  const lead = {track: null as Track | null, second: null as Track | null, update};
  let held: Track | null = null;
  let recentPower = -Infinity;
  let rival: Track | null = null;
  let rivalHops = 0;

  function looksStruck(track: Track, piano: number): boolean {
    const from = Math.max(0, track.count - STRUCK_HOPS);
    return (
      newest(track.misfit, track) > mostBowedMisfit(piano) &&
      (piano > KNOWN_PIANO || track.count >= STRUCK_HOPS) &&
      isStruck(track, 0, from, track.count, piano)
    );
  }

  /** A violin's string is stretched too once the bow has left it, but not from its start. */
  const isNewlyStruck = (track: Track) =>
    track.missedHops === 0 &&
    track.ageHops <= 2 * STRUCK_HOPS &&
    track.onset >= NEW_ONSET &&
    track.peakPower > GATE_DB &&
    looksStruck(track, 0);

  function stateOf(track: Track): TrackState {
    const power = newest(track.power, track);
    if (newest(track.margin, track) < -UNDER_LOUDEST_DB) {
      return 'background';
    }
    if (power < track.peakPower - RINGING_DB) {
      return 'ringing';
    }
    if (looksStruck(track, company.piano)) {
      return 'struck';
    }
    const isNew = Math.max(track.onset, newest(track.novelty, track)) >= NEW_ONSET;
    const isHeld = track === held && track.ledHops > 0;
    return isHeld || isNew || power >= recentPower - UNDER_RECENT_DB ? 'bowed' : 'background';
  }

  function secondTo(first: Track): Track | null {
    let second = null;
    let most = newest(first.power, first) - SECOND_DB;
    for (let t = 0; t < tracks.length; t++) {
      const track = tracks[t];
      if (track !== first && track.count > 0 && track.state !== 'struck') {
        const power = newest(track.power, track);
        if (power > most && power > track.peakPower - SECOND_SAG_DB && !isDying(track)) {
          most = power;
          second = track;
        }
      }
    }
    return second;
  }

  function pairUp(first: Track, wasFirst: Track | null) {
    const second = secondTo(first);
    const isSamePair =
      first === wasFirst ? second === rival : second === wasFirst && first === rival;
    // A hop without it is forgiven, at a price.
    rivalHops =
      second === null
        ? Math.min(rivalHops, 2 * SECOND_HOPS) - 2
        : isSamePair
          ? Math.max(0, rivalHops) + 1
          : 0;
    rival = second ?? rival;
    if (second !== null) {
      const interval = newest(second.pitch, second) - newest(first.pitch, first);
      first.partner[first.count - 1] = interval;
      second.partner[second.count - 1] = -interval;
    }
    lead.second = rivalHops >= SECOND_HOPS ? second : null;
  }

  function update() {
    let best: Track | null = null;
    let most = -Infinity;
    let isPianoHeard = false;
    recentPower -= FORGETTING_DB;
    for (let t = 0; t < tracks.length; t++) {
      const track = tracks[t];
      if (track.count === 0) {
        continue;
      }
      track.state = stateOf(track);
      // Only a string that would pass for struck in any company keeps the belief alive.
      isPianoHeard ||= isNewlyStruck(track);
      if (track.state === 'bowed') {
        const favour = NOVEL_DB * newest(track.novelty, track) + (track === held ? HELD_DB : 0);
        const score = newest(track.level, track) + favour;
        best = score > most ? track : best;
        most = Math.max(most, score);
      }
    }
    company.pass(isPianoHeard);
    lead.track = best;
    lead.second = null;
    if (best !== null) {
      pairUp(best, held);
      held = best;
      best.led[best.count - 1] = 1;
      best.ledHops++;
      recentPower = Math.max(recentPower, newest(best.power, best));
    }
  }

  return lead;
}
