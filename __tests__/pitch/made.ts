// Tracks, lines and segments written out by hand, so that a stage is tested without those before it.
import {createContour} from '../../pitch/notes/contour';
import {highestOf} from '../../pitch/series';
import {createTrack} from '../../pitch/tracks/tracks';
import {hzOf} from '../../synth/sound';

type Run = [hops: number, changes?: object];

const BOWED_HOP = {
  pitch: 6400,
  novelty: 0,
  purity: 0.5,
  inharmonicity: 1,
  confidence: 1,
  partner: 0,
};

/**
 * Adds a plain bowed E4, changed in each run of hops. A change is a number, or a function of the
 * hop's place in its run. `db` sets every level at once.
 */
export function write(history, ...runs: Run[]) {
  for (const [hops, changes] of runs) {
    const {db = -20, ...rest}: {db?: unknown} = changes ?? {};
    const levels = {power: db, level: db, comb: db, loudest: db, evenShare: 0.5, thirdShare: 0.3};
    for (let i = 0; i < hops; i++) {
      const at = history.count++;
      for (const [column, value] of Object.entries({...BOWED_HOP, ...levels, ...rest})) {
        history[column][at] = typeof value === 'function' ? value(i) : value;
      }
      history.motion[at] = at > 0 ? Math.abs(history.pitch[at] - history.pitch[at - 1]) : 0;
    }
  }
  return history;
}

export const contourOf = (...runs: Run[]) => write(createContour(), ...runs);

export function trackOf(...runs: Run[]) {
  const track = write(createTrack(), ...runs);
  const {count} = track;
  return Object.assign(track, {
    hz: hzOf(0, track.pitch[count - 1]),
    ageHops: count,
    peakPower: highestOf(track.power, 0, count),
  });
}

/** The pitch at each hop. A cycle of 14 hops is 6.2 Hz. */
export const vibrato =
  (cents: number, centre = 6400, cycleHops = 14) =>
  (hop: number) =>
    centre + cents * Math.sin((2 * Math.PI * hop) / cycleHops);

/** The novelty of a sound that enters from nothing. */
export const onset = (hop: number) => (hop < 4 ? 1 : 0);

/** A value for each of so many hops: a constant, or a function of the hop. */
export const series = (hops: number, value): number[] =>
  Array.from({length: hops}, (_, i) => (typeof value === 'function' ? value(i) : value));

/** A plain bowed note, changed in the one way that a case is about. */
export function segment(centre: number, startMs: number, ms: number, changes = {}) {
  const times = {startMs, endMs: startMs + ms, hops: Math.round(ms / 11.6), pairedHops: 0};
  const sound = {power: -20, onset: 1, confidence: 1, stiffness: 1};
  const course = {wander: 0.5, glideCents: 0};
  return {centre, isCutBefore: false, isBeep: false, ...times, ...sound, ...course, ...changes};
}
