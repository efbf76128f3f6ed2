import {habitsOf, subjectsOf, type Finding} from '../findings';
import type {LocalDay} from '../calendar/localDay';
import {meanCents, sumTotals} from '../statistics/noteTotals';
import type {Digest} from '../analysis';
import {firstRecentDay} from './likeWithLike';
import {practiceDaysOf, type Dated} from './points';
import {totalsOfSubject} from './subjects';
import {isFixed, isGoodNews, type SubjectChange} from './whatChanged';

/** One day's form is no habit. */
const LEAST_DAYS = 3;
/** A lean has faded when the last days show less than this share of it. */
const FADED_SHARE = 0.5;

export const digestsOf = (dated: readonly Dated[], firstDay: LocalDay = -Infinity): Digest[] =>
  dated.flatMap(({session}) => (session.localDay >= firstDay && session.digest) || []);

/**
 * Advice is about the present. It rests on the latest days, since the last thing got better, and
 * leaves out what is fixed, or has faded even though chance might explain that.
 */
export function adviceOf(
  dated: readonly Dated[],
  changes: readonly SubjectChange[],
  toleranceCents: number,
): Finding[] {
  const [lastDaysFrom] = practiceDaysOf(dated).slice(-LEAST_DAYS);
  const gainDays = changes.filter(({outcome}) => isGoodNews(outcome)).map(({now}) => now.firstDay);
  const firstDay = Math.min(lastDaysFrom, Math.max(firstRecentDay(dated), ...gainDays));
  const lastDays = digestsOf(dated, lastDaysFrom);

  const isOver = (finding: Finding) =>
    subjectsOf(finding).some(subject => {
      const late = sumTotals(lastDays.flatMap(digest => totalsOfSubject(digest, subject) ?? []));
      const hasFaded =
        'cents' in finding && late.count > 0 && meanCents(late) / finding.cents < FADED_SHARE;
      return hasFaded || isFixed(changes, subject);
    });
  return habitsOf(digestsOf(dated, firstDay), toleranceCents).filter(finding => !isOver(finding));
}
