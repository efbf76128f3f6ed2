import {playedSession} from '../../synth/playedSession';

/** A session at a local time such as '2026-03-29T18:00', with a note at each of these cents. */
export function sessionOn(localTime, {cents = [0], midi = 69, ...occasion} = {}) {
  const notes = cents.map((offset, index) => ({
    startMs: 500 * index,
    durationMs: 400,
    midi,
    cents: offset,
    confidence: 1,
  }));
  return playedSession(notes, {start: new Date(localTime), ...occasion});
}
