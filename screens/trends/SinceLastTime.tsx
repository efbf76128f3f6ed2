import React, {useMemo} from 'react';
import {Detail} from '../../controls';
import {useWords} from '../../format/useWords';
import {A4_MIDI} from '../../practice/fingerboard';
import {sessionAccuracy, type Session} from '../../practice/session';
import {changeSinceLast} from '../../practice/sessionChange';
import {useAppSelector} from '../../store';

const CHANGE_TONES = {
  better: 'inTune',
  worse: 'text',
  unclear: 'detail',
  otherA4: 'detail',
} as const;

export function SinceLastTime({session}: {session: Session}) {
  const {t, percent, number, pitchName, hertz} = useWords();
  const sessions = useAppSelector(({history}) => history.sessions);
  const change = useMemo(() => changeSinceLast(session, sessions), [session, sessions]);
  if (!change) {
    return null;
  }
  const {previous, measure, verdict} = change;
  const before =
    measure === 'accuracy' ? percent(sessionAccuracy(previous)) : number(previous.meanAbsCents, 1);
  return (
    <Detail $centred $tone={CHANGE_TONES[verdict]} testID="summary-change">
      {t(`summary.change.${measure}.${verdict}`, {
        before,
        a: pitchName(A4_MIDI),
        hz: hertz(previous.a4Hz),
      })}
    </Detail>
  );
}
