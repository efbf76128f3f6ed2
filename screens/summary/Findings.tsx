import React from 'react';
import {FindingList} from '../../charts/FindingList';
import {Loading, MessageBox, Prose, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Session} from '../../practice/session';
import {BeginnerTip} from './BeginnerTip';
import type {StoredNotes} from './useNotes';

/** In a shorter session, finding nothing says little about the playing. */
const TELLING_NOTE_COUNT = 60;

function Found({notes, damaged, findings}: StoredNotes) {
  const {t} = useWords();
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

export function Findings({session, stored}: {session: Session; stored: StoredNotes | null}) {
  const {t} = useWords();
  const help = (['help', 'helpTuning', 'helpFigures'] as const).map(key =>
    t(`summary.findings.${key}`),
  );
  return (
    <Section title={t('summary.findings.title')} help={help}>
      {stored ? <Found {...stored} /> : <Loading />}
      {stored && <BeginnerTip session={session} findings={stored.findings} />}
    </Section>
  );
}
