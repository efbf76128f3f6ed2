// Which source made a sound may show only later: a tone is a drone's once it is played over, and a
// beep a metronome's once it has come again in time. So such a segment waits, with those after it.
import {hzOf} from '../cents';
import type {Drone} from '../frames/drone';
import {LONGEST_BEEP_MS, SLOWEST_BEAT_MS, type Metronome} from '../tracks/metronome';
import type {Segment} from './segment';

/** What sounds in the room that is not played. */
export interface Machines {
  a4Hz: number;
  drone: Pick<Drone, 'wasFoundAt' | 'wasHeardAt' | 'mayBeAt'>;
  metronome: Pick<Metronome, 'beepsAt'>;
}

type Source = 'player' | 'drone' | 'metronome' | 'unknown';

export function sourceOf(segment: Segment, machines: Machines, nowMs: number): Source {
  const {a4Hz, drone, metronome} = machines;
  const {centre, startMs, endMs} = segment;
  const hz = hzOf(centre, a4Hz);
  if (drone.wasHeardAt(hz, (startMs + endMs) / 2)) {
    return 'drone';
  }
  const isBeep = segment.isBeep && endMs - startMs < LONGEST_BEEP_MS;
  if (isBeep && metronome.beepsAt(centre)) {
    return 'metronome';
  }
  const waitMs = isBeep ? 2 * SLOWEST_BEAT_MS : drone.mayBeAt(hz) ? SLOWEST_BEAT_MS : -Infinity;
  return nowMs < endMs + waitMs ? 'unknown' : 'player';
}
