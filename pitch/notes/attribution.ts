// Which source made a sound may show only later: a tone is a drone's once it is played over, and a
// beep a metronome's once it has come again in time. So such a segment waits, with those after it.
import {hzOf} from '../cents';
import type {Drone} from '../drone/drone';
import {LONGEST_BEEP_MS, SLOWEST_BEAT_MS, type Metronome} from '../tracks/metronome';
import type {Segment} from './segment';

/** What sounds in the room that is not played. */
export interface Machines {
  a4Hz: number;
  drone: Pick<Drone, 'wasFoundAt' | 'wasHeardAt' | 'mayBeAt'>;
  metronome: Pick<Metronome, 'hasBeepedAt' | 'isGoing'>;
}

/** Time to switch on a drone and pick up the violin. */
const LONGEST_WAIT_MS = 30_000;

type Source = 'player' | 'drone' | 'metronome' | 'unknown';

export function sourceOf(segment: Segment, machines: Machines, nowMs: number): Source {
  const {a4Hz, drone, metronome} = machines;
  const {centre, startMs, endMs} = segment;
  const hz = hzOf(centre, a4Hz);
  const playerAfter = (waitMs: number) => (nowMs < endMs + waitMs ? 'unknown' : 'player');
  if (drone.wasHeardAt(hz, (startMs + endMs) / 2)) {
    return 'drone';
  }
  if (segment.isBeep && endMs - startMs < 2 * LONGEST_BEEP_MS && metronome.hasBeepedAt(centre)) {
    return metronome.isGoing() ? 'metronome' : playerAfter(2 * SLOWEST_BEAT_MS);
  }
  // A cough can end a drone's segment long before the playing proves it a drone. A short segment is
  // likelier a note, so the wait grows with the length.
  return drone.mayBeAt(hz)
    ? playerAfter(Math.min(LONGEST_WAIT_MS, 10 * (endMs - startMs)))
    : 'player';
}
