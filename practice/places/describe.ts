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

/** What the player is told of a run, as seen from one of its playings in the judged take. */
export function describeRun(
  {playings, misses, length, cents, weight}: WeakRun,
  step: number,
  {midis, semitones}: Evidence,
  take: JudgedTake,
): WeakPlace {
  const midi = midis[playings[0]];
  const named = (note: number) => ({midi: note, spelled: take.spelledNear(note, step)});
  const move = mode(misses, playing => semitones[playing] || 0);
  const isShift =
    midi > HIGHEST_REACH_MIDI &&
    move > 0 &&
    midis.slice(Math.max(0, step - SETTLED_STEPS), step).every(note => note <= HIGHEST_REACH_MIDI);
  const ownMisses = misses.filter(playing => playing < take.midis.length);
  return {
    kind: 'place',
    ...named(midi),
    from: isShift || Math.abs(move) >= LEAST_MOVE_SEMITONES ? named(midi - move) : null,
    midis: midis.slice(step, step + length),
    isShift,
    cents,
    over: 'tries',
    count: playings.length,
    missCount: misses.length,
    daysRunning: 1,
    lastWasInTune: false,
    pieceId: take.pieceIdAt(step),
    sessionId: take.sessionId,
    spans: ownMisses.flatMap(from =>
      take.timesOf({from, to: Math.min(take.midis.length, from + length)}),
    ),
    cost: misses.length * weight,
  };
}
