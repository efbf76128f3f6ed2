import React, {useMemo} from 'react';
import styled from 'styled-components/native';
import {Detail, Figure, Figures, Prose, Stack, Title} from '../../controls';
import {useWords} from '../../format/useWords';
import {A4_MIDI} from '../../practice/fingerboard';
import {sessionAccuracy, type Session} from '../../practice/session';
import {changeSinceLast} from '../../practice/sessionChange';
import {fingeredAccuracy, leanOf, unscoredPercent} from '../../practice/sessionFigures';
import {useAppSelector} from '../../store';

// Large enough as it is: it does not grow with the user's text size.
const Accuracy = styled(Title)`
  font-size: 56px;
  line-height: 64px;
`;

const CHANGE_TONES = {
  better: 'inTune',
  worse: 'text',
  unclear: 'detail',
  otherA4: 'detail',
} as const;

function Change({session}: {session: Session}) {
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

/** The accuracy with its small print, and the three figures under it. */
export function Score({session}: {session: Session}) {
  const {t, percent, number, signed} = useWords();
  const fingered = fingeredAccuracy(session);
  const unscored = unscoredPercent(session);
  const lean = leanOf(session.noteTotals);
  return (
    <Stack $gap={16}>
      <Stack $gap={2}>
        <Stack $gap={0} accessible>
          <Accuracy $centred allowFontScaling={false} testID="summary-accuracy">
            {percent(sessionAccuracy(session))}
          </Accuracy>
          <Prose $centred>{t('intonation.inTune')}</Prose>
        </Stack>
        {fingered !== null && (
          <Detail $centred>{t('summary.fingered', {accuracy: percent(fingered)})}</Detail>
        )}
        {unscored !== null && (
          <Detail $centred>{t('summary.unscored', {share: percent(unscored, 0)})}</Detail>
        )}
        <Change session={session} />
      </Stack>
      <Figures>
        <Figure
          testID="summary-notes"
          value={number(session.noteCount)}
          caption={t('live.notes', {count: session.noteCount})}
        />
        <Figure value={number(session.meanAbsCents, 1)} caption={t('summary.centsOff')} />
        <Figure
          value={signed(session.meanSignedCents, 1)}
          caption={t(`summary.lean.${lean}`)}
          tone={lean === 'none' ? 'text' : lean}
        />
      </Figures>
    </Stack>
  );
}
