import React from 'react';
import {Detail, Figure, Figures, Stack} from '../../controls';
import {notesInWords} from '../../format/findings';
import {meantLines} from '../../format/shareText';
import {useWords} from '../../format/useWords';
import type {Advice} from '../../practice/report/advice';
import {fingeredAccuracy, unscoredPercent} from '../../practice/report/sessionFigures';
import {tendencyOf} from '../../practice/report/tendency';
import {MAX_STORED_NOTES, type Session} from '../../practice/sessions/session';

/** The count and the two means, over the small print: when and how the session was scored. */
export function SessionFigures({session, advice}: {session: Session; advice: Advice | null}) {
  const words = useWords();
  const {t, percent, number, signed} = words;
  const tendency = advice && tendencyOf(session, advice);
  const lean = tendency?.lean ?? 'none';
  const [meant] = tendency ? meantLines(tendency, words) : [];
  const key = session.key ?? (advice?.analysis ?? session.digest)?.key;
  const fingered = advice?.analysis.tuning.differs ? null : fingeredAccuracy(session);
  const unscored = unscoredPercent(session);
  const facts = [
    words.tuning(session),
    session.temperament === 'pythagorean' && t('summary.pureFifths'),
    key && words.keyName(key),
  ];
  const lines = [
    words.moment(session),
    facts.filter(Boolean).join(' · '),
    fingered === null ? [] : t('summary.fingered', {accuracy: percent(fingered)}),
    unscored === null ? [] : t('summary.unscored', {share: percent(unscored, 0)}),
    session.noteCount > MAX_STORED_NOTES
      ? t('summary.firstNotesOnly', {notes: notesInWords(MAX_STORED_NOTES, words)})
      : [],
  ];
  return (
    <Stack>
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
      {meant && (
        <Detail $centred $tone="text">
          {meant}
        </Detail>
      )}
      <Detail $centred>{lines.flat().join('\n')}</Detail>
    </Stack>
  );
}
