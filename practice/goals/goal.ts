import * as v from 'valibot';
import {HIGHEST_MIDI, LOWEST_MIDI} from '../../pitch';
import {deadlineSchema} from './goalDeadline';
import {stampSchema, timestampSchema, type Stamp} from '../calendar/timestamp';

export const GOAL_METRICS = ['accuracy', 'meanAbsCents', 'weeklyMinutes'] as const;

/** A session counts towards a goal on some notes only if it has this many of them. */
export const MIN_SCOPED_NOTES = 20;

export const midiSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(LOWEST_MIDI),
  v.maxValue(HIGHEST_MIDI),
);

export const noteScopeSchema = v.pipe(
  v.object({minMidi: midiSchema, maxMidi: midiSchema}),
  v.check(({minMidi, maxMidi}) => minMidi <= maxMidi, 'upsideDown'),
);

export const goalSchema = v.object({
  id: v.string(),
  metric: v.picklist(GOAL_METRICS),
  target: v.pipe(v.number(), v.gtValue(0)),
  noteScope: v.nullable(noteScopeSchema),
  /** The last day that counts, on the player's calendar: 2027-03-31. */
  deadline: v.nullable(deadlineSchema),
  createdAt: timestampSchema,
  status: v.picklist(['active', 'met', 'missed', 'archived']),
  metAt: v.nullable(timestampSchema),
  metBySessionId: v.nullable(v.string()),
  /** When it was active under these terms, earliest first. Only sessions completed then count. */
  activeSpans: v.array(v.object({after: stampSchema, until: v.nullable(stampSchema)})),
});

export type Goal = v.InferOutput<typeof goalSchema>;
export type GoalMetric = Goal['metric'];
export type NoteScope = v.InferOutput<typeof noteScopeSchema>;

/** The part of a goal that the player chooses. */
export type GoalTerms = Pick<Goal, 'metric' | 'target' | 'noteScope' | 'deadline'>;

/** The goal from `stamp` on, with nothing that was played before it counting. */
export const begunAt = (stamp: Stamp) => ({
  status: 'active' as const,
  metAt: null,
  metBySessionId: null,
  activeSpans: [{after: stamp, until: null}],
});

export const newGoal = (id: string, now: Date, terms: GoalTerms, stamp = now.getTime()): Goal => ({
  id,
  ...terms,
  createdAt: now.toISOString(),
  ...begunAt(stamp),
});

/** A goal that was met or archived is a record of the past. */
export const isOpen = ({status}: Goal): boolean => status === 'active' || status === 'missed';

export function wasActiveAt({activeSpans}: Goal, stamp: Stamp): boolean {
  for (const {after, until} of activeSpans) {
    if (stamp > after && (until === null || stamp <= until)) {
      return true;
    }
  }
  return false;
}

/** Its spans, with nothing after `stamp` in them. */
export const spansUntil = ({activeSpans}: Goal, stamp: Stamp): Goal['activeSpans'] =>
  activeSpans
    .filter(({after}) => after < stamp)
    .map(({after, until}) => ({after, until: Math.min(until ?? stamp, stamp)}));

/** Active again from `stamp` on. What counted before still does. */
export const resumed = (goal: Goal, stamp: Stamp): Goal => ({
  ...goal,
  status: 'active',
  activeSpans: [...spansUntil(goal, stamp), {after: stamp, until: null}],
});

export const archived = (goal: Goal, stamp: Stamp): Goal => ({
  ...goal,
  status: 'archived',
  activeSpans: spansUntil(goal, stamp),
});

export const unarchived = (goal: Goal, stamp: Stamp): Goal =>
  goal.metAt ? {...goal, status: 'met'} : resumed(goal, stamp);

const aimOf = ({metric, target, noteScope}: GoalTerms) =>
  [metric, target, noteScope?.minMidi, noteScope?.maxMidi].join();

/**
 * Moving an active goal's deadline keeps its progress. Any other change starts the goal afresh,
 * even if it was met while the change was being typed.
 */
export function edited(goal: Goal, terms: GoalTerms, stamp: Stamp): Goal {
  const goesOn =
    aimOf(terms) === aimOf(goal) && (terms.deadline === goal.deadline || goal.status === 'active');
  return {...goal, ...terms, ...(goesOn ? {} : begunAt(stamp))};
}
