import React, {useMemo} from 'react';
import {Compact, Stack} from '../../controls';
import {leanFigures, subjectInWords} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {Subject} from '../../practice/analysis';
import type {Session} from '../../practice/sessions/session';
import {gainsSinceLastTime} from '../../practice/trends/lastTime';
import {isSigned, overlap} from '../../practice/trends/subjects';
import {useAppSelector} from '../../store';

const MOST_LINES = 2;

interface SinceLastTimeProps {
  session: Session;
  /** What the Summary has already spoken of. */
  except?: Subject;
}

/** For the Summary: what was named last time and has come closer. */
export function SinceLastTime({session, except}: SinceLastTimeProps) {
  const words = useWords();
  const {t} = words;
  const sessions = useAppSelector(({history}) => history.sessions);
  const gains = useMemo(() => gainsSinceLastTime(session, sessions), [session, sessions]);
  const lines = gains
    .filter(({subject}) => !except || !overlap(subject, except))
    .slice(0, MOST_LINES)
    .map(gain =>
      t(`trends.since.${gain.outcome}`, {
        subject: subjectInWords(gain.subject, session.digest?.rows ?? [], words),
        change: t(
          isSigned(gain.subject) ? 'trends.since.lean' : 'trends.since.distance',
          leanFigures(gain, session.toleranceCents, words),
        ),
      }),
    );
  return (
    lines.length > 0 && (
      <Stack $gap={2} testID="summary-change">
        {lines.map(line => (
          <Compact key={line} $tone="inTune">
            {line}
          </Compact>
        ))}
      </Stack>
    )
  );
}
