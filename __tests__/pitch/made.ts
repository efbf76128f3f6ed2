// Tracks and segments written out by hand, so that a stage is tested without the ones before it.
import {highestOf, sumOf} from '../../pitch/series';
import {createTrack} from '../../pitch/tracks/track';
import {hzOf} from '../../synth/sound';

type Run = [hops: number, changes?: object];

const BOWED_HOP = {heard: 1, led: 1, pitch: 6400, purity: 0.5, misfit: 1, confidence: 1};

/**
 * A plain bowed E4, changed in each run of hops. A change is a number, or a function of the hop's
 * place in its run. `db` sets every level at once.
 */
export function trackOf(...runs: Run[]) {
  const track = createTrack();
  for (const [hops, changes] of runs) {
    const {db = -20, ...rest}: {db?: unknown} = changes ?? {};
    const levels = {power: db, level: db, comb: db, sound: db, evenShare: 0.5, thirdShare: 0.3};
    for (let i = 0; i < hops; i++) {
      const at = track.count++;
      for (const [column, value] of Object.entries({...BOWED_HOP, ...levels, ...rest})) {
        track[column][at] = typeof value === 'function' ? value(i) : value;
      }
      track.motion[at] = at > 0 ? Math.abs(track.pitch[at] - track.pitch[at - 1]) : 0;
    }
  }
  const {count} = track;
  return Object.assign(track, {
    hz: hzOf(0, track.pitch[count - 1]),
    ageHops: count,
    ledHops: sumOf(track.led, 0, count),
    peakPower: highestOf(track.power, 0, count),
    onset: highestOf(track.novelty, 0, count),
  });
}

/** The pitch at each hop. A cycle of 14 hops is 6.2 Hz. */
export const vibrato =
  (cents: number, centre = 6400, cycleHops = 14) =>
  (hop: number) =>
    centre + cents * Math.sin((2 * Math.PI * hop) / cycleHops);

/** A value for each of so many hops: a constant, or a function of the hop. */
export const series = (hops: number, value): number[] =>
  Array.from({length: hops}, (_, i) => (typeof value === 'function' ? value(i) : value));

/** A plain bowed note, changed in the one way that a case is about. */
export function segment(centre: number, startMs: number, ms: number, changes = {}) {
  const hops = Math.round(ms / 11.6);
  const times = {startMs, endMs: startMs + ms, coreFromMs: startMs, coreToMs: startMs + ms};
  const counts = {hops, heardHops: hops, ledHops: hops, pairedHops: 0, parts: [{centre, hops}]};
  const levels = {power: -20, peakPower: -20, margin: 0, fallDb: 0, onset: 1, confidence: 1};
  const course = {wander: 0.5, glide: 0, travel: 0, misfit: 1, isStruck: false};
  return {centre, opening: 'entry', ...times, ...counts, ...levels, ...course, ...changes};
}
