import React from 'react';
import {Figure, Figures} from '../../controls';
import {useWords} from '../../format/useWords';
import {sessionAccuracy} from '../../practice/session';
import {useAppSelector} from '../../store';

export function Counters() {
  const {t, clock, number, percent} = useWords();
  const session = useAppSelector(({live}) => live.session);
  const count = session?.noteCount ?? 0;
  return (
    <Figures>
      <Figure testID="live-time" value={clock(session?.listenedMs ?? 0)} caption={t('live.time')} />
      <Figure testID="live-count" value={number(count)} caption={t('live.notes', {count})} />
      <Figure
        testID="live-accuracy"
        value={session && count > 0 ? percent(sessionAccuracy(session)) : '–'}
        caption={t('intonation.inTune')}
      />
    </Figures>
  );
}
