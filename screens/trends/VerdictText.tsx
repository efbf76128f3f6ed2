import React from 'react';
import {Detail, Heading, Prose, Stack, Strong, type Tone} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {MIN_PRACTICE_DAYS, type Verdict} from '../../practice/trends/verdict';

/** Amber and blue mean sharp and flat, so only good news has a colour. */
const toneOf = ({kind}: Verdict): Tone => (kind === 'improving' ? 'inTune' : 'text');

function groundsOf(verdict: Verdict, {t, number}: Words): string {
  if (verdict.kind === 'tooEarly') {
    return verdict.reason === 'fewDays'
      ? t('trends.verdict.fewDays', {count: MIN_PRACTICE_DAYS})
      : t('trends.verdict.unclear');
  }
  const {fromCents, toCents, sessionCount} = verdict;
  const sessions = {count: sessionCount, shown: number(sessionCount)};
  return verdict.kind === 'steady'
    ? t('trends.verdict.unchanged', {...sessions, cents: number((fromCents + toCents) / 2, 1)})
    : t('trends.verdict.changed', {
        ...sessions,
        from: number(fromCents, 1),
        to: number(toCents, 1),
      });
}

function caveatOf({kind, unlabelled}: Verdict, manyPieces: boolean, {t}: Words): string | null {
  if (unlabelled !== 'none') {
    return t(`trends.verdict.${unlabelled}`);
  }
  return manyPieces && kind !== 'tooEarly' ? t('trends.verdict.withinPieces') : null;
}

interface VerdictTextProps {
  verdict: Verdict;
  manyPieces?: boolean;
  /** For one note's verdict, which leaves the caveats to the main one. */
  brief?: boolean;
}

export function VerdictText({verdict, manyPieces = false, brief}: VerdictTextProps) {
  const words = useWords();
  const Name = brief ? Strong : Heading;
  const caveat = !brief && caveatOf(verdict, manyPieces, words);
  return (
    <Stack accessible $gap={2}>
      <Name $tone={toneOf(verdict)}>{words.t(`trends.verdict.${verdict.kind}`)}</Name>
      <Prose>{groundsOf(verdict, words)}</Prose>
      {caveat && <Detail>{caveat}</Detail>}
    </Stack>
  );
}
