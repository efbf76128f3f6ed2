import {usualA4Of} from '../analysis/tuningOffer';
import type {Analysis} from '../analysis/types';
import type {Finding} from '../findings';

/** A session's analysis, and what was found in it. */
export interface Advised {
  analysis: Analysis;
  findings: readonly Finding[];
}

/** The A at which a session was played, where that is not the A that scored it. */
export interface OwnTuning {
  /** `notes`: no open string was heard, so it may be the hand's doing. */
  source: 'strings' | 'notes';
  a4Hz: number;
  accuracy: number;
  /** People tune to this A, so it is no fault. */
  isOrdinary: boolean;
}

export function ownTuningOf({tuning}: Analysis): OwnTuning | null {
  return tuning.differs
    ? {
        source: tuning.source === 'strings' ? 'strings' : 'notes',
        a4Hz: Math.round(tuning.a4Hz),
        accuracy: tuning.accuracy,
        isOrdinary: usualA4Of(tuning) !== null,
      }
    : null;
}

/** What to practise. An ordinary tuning is told on a line of its own instead. */
export function adviceOf({analysis, findings}: Advised): readonly Finding[] {
  return ownTuningOf(analysis)?.isOrdinary
    ? findings.filter(({kind}) => kind !== 'tuningOffset' && kind !== 'openStrings')
    : findings;
}
