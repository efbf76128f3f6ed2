import React, {useMemo} from 'react';
import {FindingList} from '../../charts/FindingList';
import {Loading, MessageBox, Prose, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import {findingsOf} from '../../practice/findings';
import type {StoredNotes} from './useNotes';

/** In a shorter session, finding nothing says little about the playing. */
const TELLING_NOTE_COUNT = 60;

function Found({a4Hz, stored: {notes, damaged}}: {a4Hz: number; stored: StoredNotes}) {
  const {t} = useWords();
  const findings = useMemo(() => findingsOf({a4Hz}, notes), [a4Hz, notes]);
  const nothing = notes.length < TELLING_NOTE_COUNT ? 'tooFew' : 'none';
  return (
    <>
      {findings.length > 0 && <FindingList findings={findings} />}
      {(damaged || findings.length === 0) && (
        <MessageBox $tone={damaged ? 'danger' : 'accent'}>
          <Prose>{damaged ? t('summary.damaged') : t(`summary.findings.${nothing}`)}</Prose>
        </MessageBox>
      )}
    </>
  );
}

export function Findings({a4Hz, stored}: {a4Hz: number; stored: StoredNotes | null}) {
  const {t} = useWords();
  const help = (['help', 'helpTuning', 'helpFigures'] as const).map(key =>
    t(`summary.findings.${key}`),
  );
  return (
    <Section title={t('summary.findings.title')} help={help}>
      {stored ? <Found a4Hz={a4Hz} stored={stored} /> : <Loading />}
    </Section>
  );
}
