// The costs that the Viterbi search in path.ts minimises to find which track is the player. A cost
// of 1 is one hop spent on a track that plainly is not.
import {PAIRED_HOPS, UNDER_LOUDEST_DB} from './doubleStop';
import type {Priors} from './priors';
import {MOST_TRACKS, type Track} from './tracks';

/** The path's state while nobody plays. The others are the indexes of the tracks. */
export const REST = MOST_TRACKS;

/** A candidate's merit is its level, raised while it is new and lowered for each cent of inharmonicity. */
const NOVEL_DB = 10;
const INHARMONICITY_DB = 0.4;

/**
 * A sound this far under another plainly is not the player's. So a hop costs in full this far under the
 * best merit, and a rest has the merit of a candidate this far under the loudest.
 */
const OUTWEIGHED_DB = 9;

/** Going to another track costs this, more without an onset, and more in the echo of a louder sound. */
const NOTE_COST = 2;
const NO_ONSET_COST = 12;
const COST_PER_SOFTER_DB = 0.16;

/** A room's echo begins 6 dB down, and falls by 35 dB a second. */
const ECHO_DB = 6;
const ECHO_FALL_DB = 0.4;

const SILENCE_DB = -200;

/**
 * The merit that a track loses as an accompaniment. Of two bowed strings the one that moves is the
 * melody, however soft, and the held one is a pedal. Beside a piano, the one that moves may be the
 * piano.
 */
function accompanyingDbOf({isBeat, pedalHops}: Track, {piano}: Priors): number {
  const pedalShare = pedalHops < PAIRED_HOPS ? pedalHops / PAIRED_HOPS : 1;
  return UNDER_LOUDEST_DB * (isBeat ? 2 : pedalShare * (1 - piano));
}

export type Costs = ReturnType<typeof createCosts>;

/** For each state, in the newest hop: the cost of being in it, and of going to it from another. */
export function createCosts(tracks: Track[], priors: Priors) {
  const ofHop = new Float64Array(REST + 1);
  const ofEntry = new Float64Array(REST + 1);
  const merits = new Float64Array(REST + 1);
  let echoDb = SILENCE_DB;

  function update() {
    const i = tracks[0].count - 1;
    let best = SILENCE_DB;
    let loudestDb = Infinity;
    // Beside a piano, inharmonicity tells more: alone, a violin gets some from any hall.
    const inharmonicityDb = INHARMONICITY_DB * (1 + priors.piano / 2);
    echoDb -= ECHO_FALL_DB;
    for (let t = 0; t < REST; t++) {
      const track = tracks[t];
      if (track.ageHops === 0 || track.missedHops > 0) {
        merits[t] = -Infinity;
        ofEntry[t] = Infinity;
      } else {
        const level = track.level[i];
        const novelty = track.novelty[i];
        const softerDb = echoDb > level ? echoDb - level : 0;
        ofEntry[t] = NOTE_COST + NO_ONSET_COST * (1 - novelty) + COST_PER_SOFTER_DB * softerDb;
        const accompanyingDb = accompanyingDbOf(track, priors);
        merits[t] =
          level - accompanyingDb + NOVEL_DB * novelty - inharmonicityDb * track.inharmonicity[i];
        // The melody is not to lose against a rest because its accompaniment is the loudest.
        loudestDb = Math.min(loudestDb, track.loudest[i] - accompanyingDb);
        best = Math.max(best, merits[t]);
        echoDb = level - ECHO_DB > echoDb ? level - ECHO_DB : echoDb;
      }
    }
    merits[REST] = loudestDb < Infinity ? loudestDb - OUTWEIGHED_DB : SILENCE_DB;
    best = Math.max(best, merits[REST]);
    for (let state = 0; state <= REST; state++) {
      const underDb = best - merits[state];
      ofHop[state] = underDb < OUTWEIGHED_DB ? underDb / OUTWEIGHED_DB : 1;
    }
  }

  return {ofHop, ofEntry, update};
}
