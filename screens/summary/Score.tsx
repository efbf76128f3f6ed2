import React from 'react';
import styled from 'styled-components/native';
import {Detail, Figure, Figures, MessageBox, Prose, Stack, Strong, Title} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Tuning} from '../../practice/analysis';
import {sessionAccuracy, type Session} from '../../practice/sessions/session';
import {
  fingeredAccuracy,
  tendencyOf,
  unscoredPercent,
  wasMostlyFaint,
} from '../../practice/report/sessionFigures';
import {SinceLastTime} from '../trends/SinceLastTime';
import {atA} from './atA';

// Large enough as it is: it does not grow with the user's text size.
const Accuracy = styled(Title)`
  font-size: 56px;
  line-height: 64px;
`;

function TooFaint() {
  const {t} = useWords();
  return (
    <MessageBox $tone="danger" role="alert" testID="summary-faint">
      <Strong>{t('summary.faint.title')}</Strong>
      <Detail $tone="text">{t('summary.faint.advice')}</Detail>
    </MessageBox>
  );
}

function OwnTuning({tuning: {source, accuracy, a4Hz}}: {tuning: Tuning}) {
  const words = useWords();
  return (
    <Prose $centred testID="summary-own-tuning">
      {words.t(`summary.ownTuning.${source === 'strings' ? 'strings' : 'notes'}`, {
        accuracy: words.percent(accuracy, 0),
        ...atA(Math.round(a4Hz), words),
      })}
    </Prose>
  );
}

/** The accuracy with its small print, and the three figures under it. `tuning` is absent while the notes load. */
export function Score({session, tuning}: {session: Session; tuning?: Tuning}) {
  const words = useWords();
  const {t, percent, number, signed} = words;
  const isFaint = wasMostlyFaint(session);
  const fingered = fingeredAccuracy(session);
  const unscored = unscoredPercent(session);
  const lean = tendencyOf(session);
  return (
    <Stack $gap={16}>
      {isFaint && <TooFaint />}
      <Stack $gap={2}>
        <Stack $gap={0} accessible>
          <Accuracy
            $centred
            $tone={isFaint ? 'detail' : 'text'}
            allowFontScaling={false}
            testID="summary-accuracy"
          >
            {percent(sessionAccuracy(session))}
          </Accuracy>
          <Prose $centred>
            {tuning?.differs
              ? t('summary.inTuneAt', atA(session.a4Hz, words))
              : t('intonation.inTune')}
          </Prose>
        </Stack>
        {tuning?.differs && <OwnTuning tuning={tuning} />}
        {fingered !== null && !tuning?.differs && (
          <Detail $centred>{t('summary.fingered', {accuracy: percent(fingered)})}</Detail>
        )}
        {unscored !== null && !isFaint && (
          <Detail $centred>{t('summary.unscored', {share: percent(unscored, 0)})}</Detail>
        )}
        {session.leftOut && <Detail $centred>{t('summary.leaveOut.done')}</Detail>}
        {!isFaint && <SinceLastTime session={session} />}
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
