import type {HeardNote} from '../../pitch';
import {findingsOf, subjectsOf, type Finding} from '../findings';
import {landingsOf} from '../analysis/landings';
import {toHundredths} from '../statistics/noteTotals';
import type {Steps} from '../steps';
import {termsOf} from '../analysis/storedTerms';
import {recounted, type Session} from './session';
import {DIGEST_VERSION, type Digest} from '../analysis/digest';
import {landedSumsOf} from '../findings/badLandings';
import {analyseSession} from '../analysis/analyseSession';
import type {Analysis} from '../analysis/types';

function* digestOf(analysis: Analysis, findings: Finding[]): Steps<Digest> {
  yield;
  const landings = landingsOf(analysis);
  yield;
  return {
    version: DIGEST_VERSION,
    key: analysis.key,
    referenceCents: toHundredths(analysis.referenceCents),
    ownAccuracy: analysis.tuning.accuracy,
    ...termsOf(analysis),
    rows: analysis.rows,
    inFirstPosition: analysis.inFirstPosition,
    landings,
    landedSums: landedSumsOf(
      analysis,
      findings.filter(finding => finding.kind === 'landing'),
    ),
    named: findings.flatMap(subjectsOf),
  };
}

/** A finished session, with the analysis and the findings that its digest was made from. */
export interface Conclusion {
  session: Session & {digest: Digest};
  analysis: Analysis;
  findings: Finding[];
}

/**
 * Gives a session its digest. Pure fifths depend on the key, which is known best at the end, so
 * such a session is counted again, once, if all its notes are at hand.
 */
export function* conclusionOf(session: Session, notes: readonly HeardNote[]): Steps<Conclusion> {
  const analysis = yield* analyseSession(session, notes);
  const findings = yield* findingsOf(analysis);
  const digest = yield* digestOf(analysis, findings);
  yield;
  const counted =
    !session.isScoreFinal &&
    session.temperament === 'pythagorean' &&
    notes.length === session.noteCount
      ? recounted(session, analysis.scored)
      : session;
  return {
    session: {...counted, isScoreFinal: true, digest},
    analysis,
    findings,
  };
}
