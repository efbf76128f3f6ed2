import {mode} from 'd3-array';
import type {Spelled} from '../music/key';
import type {TimeSpan} from '../pieces/piece';
import type {Take} from '../pieces/trace';
import type {Span} from '../tries/spans';
import type {Evidence} from './Evidence';
import type {WeakPlace} from './place';
import {LEAST_MOVE_SEMITONES, type WeakRun} from './weakRuns';

/** The playing that is judged. It comes first in the evidence, so its steps keep their numbers there. */
export interface JudgedTake extends Take {
  sessionId: string | null;
  toleranceCents: number;
  pieceIdAt: (step: number) => string | null;
  spelledNear: (midi: number, step: number) => Spelled | null;
  /** None if the times are not known. */
  timesOf: (span: Span) => TimeSpan[];
}

/** C6, which the fourth finger reaches from first position. */
const HIGHEST_REACH_MIDI = 84;
/** So many notes within reach before a higher one show that the hand had to move for it. */
const SETTLED_STEPS = 6;

/** What the player is told of a run. */
export function describeRun(
  run: WeakRun,
  {midis, semitones}: Evidence,
  take: JudgedTake,
): WeakPlace {
  const {from, to, playings, cents, cost} = run;
  const misses = playings.filter(playing => playing.isMiss);
  // Any one playing may have a wrong note here, or have lost one.
  const midi = mode(playings, playing => midis[playing.from]);
  const move = mode(
    playings.filter(playing => midis[playing.from] === midi),
    playing => semitones[playing.from] || 0,
  );
  const named = (note: number) => ({midi: note, spelled: take.spelledNear(note, from)});
  const isShift =
    midi > HIGHEST_REACH_MIDI &&
    move > 0 &&
    midis.slice(Math.max(0, from - SETTLED_STEPS), from).every(note => note <= HIGHEST_REACH_MIDI);
  return {
    kind: 'place',
    ...named(midi),
    from: isShift || Math.abs(move) >= LEAST_MOVE_SEMITONES ? named(midi - move) : null,
    midis: [midi, ...midis.slice(from + 1, to)],
    isShift,
    cents,
    over: 'tries',
    count: playings.length,
    missCount: misses.length,
    daysRunning: 1,
    lastWasInTune: false,
    pieceId: take.pieceIdAt(from),
    sessionId: take.sessionId,
    spans: misses.filter(playing => playing.to <= take.midis.length).flatMap(take.timesOf),
    cost,
  };
}
