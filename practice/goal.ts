import * as v from 'valibot';
import {HIGHEST_MIDI, LOWEST_MIDI} from '../pitch';
import {deadlineSchema} from './goalDeadline';
import {timestampSchema} from './timestamp';

export const GOAL_METRICS = ['accuracy', 'meanAbsCents', 'weeklyMinutes'] as const;

/** A session counts towards a goal on some notes only if it has this many of them. */
export const MIN_SCOPED_NOTES = 20;

const midiSchema = v.pipe(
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
});

export type Goal = v.InferOutput<typeof goalSchema>;
export type GoalMetric = Goal['metric'];
export type NoteScope = v.InferOutput<typeof noteScopeSchema>;

/** The part of a goal that the player chooses. */
export type GoalTerms = Pick<Goal, 'metric' | 'target' | 'noteScope' | 'deadline'>;

export const newGoal = (id: string, now: Date, terms: GoalTerms): Goal => ({
  id,
  ...terms,
  createdAt: now.toISOString(),
  status: 'active',
  metAt: null,
  metBySessionId: null,
});

/** A goal that was met or archived is a record of the past, and keeps its terms. */
export const isOpen = ({status}: Goal): boolean => status === 'active' || status === 'missed';
