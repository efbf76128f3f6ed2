import React from 'react';
import {Detail} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Tuning} from '../../practice/analysis';
import {doubtOf} from '../../practice/report/sessionFigures';
import {sessionAccuracy, type Session} from '../../practice/sessions/session';
import {useAppSelector} from '../../store';

const FIRST_SESSIONS = 5;
const LOW_PERCENT = 40;
const BEGINNER_TOLERANCE_CENTS = 20;

/** A low score in the first few sessions, unless the tuning explains it, may mean too strict a tolerance. */
export function BeginnerTip({session, tuning}: {session: Session; tuning: Tuning}) {
  const {t} = useWords();
  const isNewcomer = useAppSelector(({history}) => history.sessions.length <= FIRST_SESSIONS);
  const applies =
    isNewcomer &&
    !doubtOf(session) &&
    Math.max(sessionAccuracy(session), tuning.differs ? tuning.accuracy : 0) < LOW_PERCENT &&
    session.toleranceCents < BEGINNER_TOLERANCE_CENTS;
  return applies && <Detail>{t('summary.beginner')}</Detail>;
}
