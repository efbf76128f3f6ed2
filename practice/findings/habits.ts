import {groups, sum} from 'd3-array';
import type {Digest} from '../analysis/digest';
import {fitTerms} from '../analysis/model';
import {mergeRows} from '../analysis/rows';
import {pooled} from '../analysis/storedTerms';
import {stoppingFingerOf} from '../music/fingerboard';
import {spreadCents} from '../statistics/noteTotals';
import type {Estimate} from '../statistics/RobustFit';
import {finish} from '../steps';
import {oneForEachNote, shortlist, type Finding} from './finding';
import {handFindings, leanFindings, scatterFindings} from './noteFindings';
import {tableOf} from './shownTable';

/** Playing is in first position when this share of its sessions was. */
const FIRST_POSITION_SHARE = 0.8;
/** However many notes show it, a term differs by about this from day to day. */
const DAY_TO_DAY_CENTS = 2;

const overDays = (estimates: readonly Estimate[]) =>
  pooled(
    estimates.map(({cents, standardError}) => ({
      cents,
      standardError: Math.hypot(standardError, DAY_TO_DAY_CENTS),
    })),
  );

/**
 * The habits of the left hand over many sessions: a session's fit, made on their stored terms. They
 * agree with the table of the merged rows. Tuning is left out, since it changes from day to day.
 */
export function habitsOf(digests: readonly Digest[], toleranceCents: number): Finding[] {
  const table = tableOf(mergeRows(digests.map(digest => digest.rows)), toleranceCents);
  const inFirstPosition =
    sum(digests, digest => Number(digest.inFirstPosition)) >= FIRST_POSITION_SHARE * digests.length;
  const ofNotes = digests.flatMap(({terms}) => terms);
  const stopped = groups(ofNotes, term => term.midi)
    .map(([midi, days]) => {
      const row = table.rowOf(midi);
      return {
        midi,
        count: row.count,
        scatterCents: spreadCents(row),
        finger: inFirstPosition ? stoppingFingerOf(midi, row.spelled) : null,
        pureFifthsCents: 0,
        ...overDays(days),
      };
    })
    .sort((a, b) => a.midi - b.midi);
  const hands = digests.flatMap(({hand}) => hand ?? []);
  return shortlist([
    ...(hands.length > 0 ? handFindings(overDays(hands), {stopped, inFirstPosition}, table) : []),
    ...oneForEachNote([
      ...leanFindings(finish(fitTerms([], stopped)), table, () => hands.length > 0),
      ...scatterFindings(stopped, table),
    ]),
  ]);
}
