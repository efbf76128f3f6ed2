import {MOST_HOPS} from '../series';

/**
 * bowed: being played now. ringing: dying away after it was played. struck: a piano's string.
 * background: there, but under something much louder, or not heard in this hop.
 */
export type TrackState = 'bowed' | 'ringing' | 'struck' | 'background';

/** How a segment of a track begins. `held` only carries on a note that outlasted the memory. */
export type Opening = 'entry' | 'stroke' | 'step' | 'held';

/** One value for each hop, oldest first. Levels are in dB. */
function createHistory() {
  const column = () => new Float64Array(MOST_HOPS);
  return {
    /** 1 if a voice was found for the track. Otherwise the pitch is the last one heard. */
    heard: column(),
    /** 1 if it was the lead. */
    led: column(),
    /** 1 if the microphone gave zeros. */
    blank: column(),
    pitch: column(),
    /** The size of the pitch's move since the hop before. */
    motion: column(),
    /** From full scale. */
    power: column(),
    /** The voice's loudness, without the room's echo. */
    level: column(),
    /** The loudness of all that sounds at its harmonics. */
    comb: column(),
    evenShare: column(),
    thirdShare: column(),
    /** The power of the whole window. */
    sound: column(),
    /** The level against the loudest voice's: 0 or less. */
    margin: column(),
    novelty: column(),
    purity: column(),
    misfit: column(),
    confidence: column(),
    /** The interval to the other string of a double stop, in cents; 0 without one. */
    partner: column(),
  };
}

/** One voice followed through time, and what is remembered of it since its last finished note. */
export function createTrack() {
  const history = createHistory();
  return {
    ...history,
    columns: Object.values(history),
    /** Hops remembered; 0 while the track is not in use. */
    count: 0,
    /** The number of the oldest of them. Hop n's window ends at n × HOP_MS. */
    firstHop: 0,
    opening: 'entry' as Opening,
    state: 'background' as TrackState,
    hz: 0,
    ageHops: 0,
    ledHops: 0,
    /** For how long it has not been heard. */
    missedHops: 0,
    /** Its highest power, slowly forgotten. */
    peakPower: 0,
    /** Its highest novelty, slowly forgotten: near 1 for a voice that entered from nothing. */
    onset: 0,
  };
}
export type Track = ReturnType<typeof createTrack>;

export function beginTrack(track: Track, hop: number) {
  track.firstHop = hop;
  track.opening = 'entry';
  track.ageHops = track.ledHops = track.missedHops = track.onset = 0;
  track.peakPower = -Infinity;
}

/** Drops the oldest hops. */
export function forget(track: Track, hops: number) {
  for (const column of track.columns) {
    column.copyWithin(0, hops, track.count);
  }
  track.count -= hops;
  track.firstHop += hops;
}
