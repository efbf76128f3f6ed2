import React from 'react';
import {Detail} from '../../controls';
import {useWords} from '../../format/useWords';
import {isReference, type Finding} from '../../practice/findings';
import {sessionAccuracy, type Session} from '../../practice/session';
import {useAppSelector} from '../../store';

const FIRST_SESSIONS = 5;
const LOW_PERCENT = 40;
const BEGINNER_TOLERANCE_CENTS = 20;

/** A low score in the first few sessions, unless the tuning explains it, may mean too strict a tolerance. */
export function BeginnerTip({session, findings}: {session: Session; findings: readonly Finding[]}) {
  const {t} = useWords();
  const isNewcomer = useAppSelector(({history}) => history.sessions.length <= FIRST_SESSIONS);
  const applies =
    isNewcomer &&
    sessionAccuracy(session) < LOW_PERCENT &&
    session.toleranceCents < BEGINNER_TOLERANCE_CENTS &&
    !findings.some(isReference);
  return applies && <Detail>{t('summary.beginner')}</Detail>;
}
