import React, {useMemo} from 'react';
import {Compact, Detail, Stack} from '../../controls';
import {leansInWords, subjectInWords} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {Words} from '../../format/words';
import {meanAbsCents} from '../../practice/statistics/noteTotals';
import type {Session} from '../../practice/sessions/session';
import {changeSinceLast, type FingerChange, type Gain} from '../../practice/trends/sessionChange';
import {subjectKey} from '../../practice/trends/subjects';
import {useAppSelector} from '../../store';

const TONES = {better: 'inTune', worse: 'text', unclear: 'detail', tooFew: 'detail'} as const;

const distancesOf = ({before, now}: Gain | FingerChange, {number}: Words) =>
  [before, now].map(totals => number(meanAbsCents(totals), 1));

function gainInWords(gain: Gain, {digest, toleranceCents}: Session, words: Words): string {
  const [from, to] =
    gain.measure === 'lean'
      ? leansInWords([gain.before, gain.now], toleranceCents, words)
      : distancesOf(gain, words);
  return words.t(`trends.since.${gain.outcome}`, {
    subject: subjectInWords(gain.subject, digest?.rows ?? [], words, words.bothSpellings),
    change: words.t(`trends.since.${gain.measure}`, {from, to}),
  });
}

/** For the Summary: what was named last time and has come closer, and how the fingers compare. */
export function SinceLastTime({session}: {session: Session}) {
  const words = useWords();
  const sessions = useAppSelector(({history}) => history.sessions);
  const change = useMemo(() => changeSinceLast(session, sessions), [session, sessions]);
  const {fingers = null, gains = []} = change ?? {};
  // Beside something that did change, "no clear change" would read as a denial.
  const isTold =
    gains.length === 0 || fingers?.verdict === 'better' || fingers?.verdict === 'worse';
  if (!fingers && gains.length === 0) {
    return null;
  }
  const [from, to] = fingers ? distancesOf(fingers, words) : [];
  return (
    <Stack $gap={2} testID="summary-change">
      {gains.map(gain => (
        <Compact key={subjectKey(gain.subject)} $centred $tone="inTune">
          {gainInWords(gain, session, words)}
        </Compact>
      ))}
      {fingers && isTold && (
        <Detail $centred $tone={TONES[fingers.verdict]}>
          {words.t(`trends.since.fingers.${fingers.verdict}`, {from, to})}
        </Detail>
      )}
    </Stack>
  );
}
