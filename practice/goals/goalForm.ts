import * as v from 'valibot';
import {
  GOAL_METRICS,
  noteScopeSchema,
  type GoalMetric,
  type GoalTerms,
  type NoteScope,
} from './goal';
import {lastDayOf} from './goalDeadline';
import type {LocalDay} from '../calendar/localDay';

/** What can be reached, and is worth aiming at. A week has 10,080 minutes. */
export const TARGET_LIMITS: Record<GoalMetric, {min: number; max: number}> = {
  accuracy: {min: 1, max: 100},
  meanAbsCents: {min: 0.1, max: 50},
  weeklyMinutes: {min: 1, max: 10_080},
};

/** The form's fields as the player left them. */
export interface GoalDraft {
  metric: GoalMetric;
  target: string;
  noteScope: NoteScope | null;
  deadline: string | null;
}

export interface GoalFormErrors {
  target?: 'notANumber' | 'outOfRange';
  noteScope?: 'upsideDown';
  deadline?: 'past';
}

export const takesScope = (metric: GoalMetric): boolean => metric !== 'weeklyMinutes';

/** At most two decimals, so that "1,000" is never read as one. */
const TYPED_NUMBER = /^(\d+[.,。、]?|\d*[.,。、]\d{1,2})$/;

/** Units and thousands separators, which are dropped. Another unit, as in "2 h", is refused. */
const DECORATION: Record<GoalMetric, RegExp> = {
  accuracy: /\s*%$/,
  meanAbsCents: /^±\s*|\s*(¢|cents?)$/gi,
  weeklyMinutes: /[,. ](?=\d{3}\b)|\s*min(utes?)?$/gi,
};

const targetSchema = (metric: GoalMetric) =>
  v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.trim(),
    v.transform(text => text.replace(DECORATION[metric], '')),
    v.regex(TYPED_NUMBER, 'notANumber'),
    v.transform(text => parseFloat(text.replace(/[,。、]/, '.'))),
    v.minValue(TARGET_LIMITS[metric].min, 'outOfRange'),
    v.maxValue(TARGET_LIMITS[metric].max, 'outOfRange'),
  );

const formSchema = (metric: GoalMetric, today: LocalDay) =>
  v.object({
    metric: v.picklist(GOAL_METRICS),
    target: targetSchema(metric),
    noteScope: v.nullable(noteScopeSchema),
    deadline: v.pipe(
      v.nullable(v.string()),
      v.check(deadline => lastDayOf(deadline) >= today, 'past'),
    ),
  });

/** The goal's terms, or else what is wrong with each field. */
export function readGoalForm(
  draft: GoalDraft,
  today: LocalDay,
): {terms: GoalTerms | null; errors: GoalFormErrors} {
  const noteScope = takesScope(draft.metric) ? draft.noteScope : null;
  const result = v.safeParse(
    formSchema(draft.metric, today),
    {...draft, noteScope},
    {abortPipeEarly: true},
  );
  return {
    terms: result.success ? result.output : null,
    errors: Object.fromEntries(
      result.issues?.map(issue => [v.getDotPath(issue), issue.message]) ?? [],
    ),
  };
}
