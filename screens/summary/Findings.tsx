import React from 'react';
import {FindingList} from '../../charts/FindingList';
import {Loading, MessageBox, Prose, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import type {TimeSpan} from '../../practice/pieces/piece';
import {adviceOf} from '../../practice/report/advice';
import type {Session} from '../../practice/sessions/session';
import {BeginnerTip} from './BeginnerTip';
import type {Reported} from './useReport';

/** In a shorter session, finding nothing says little about the playing. */
const TELLING_NOTE_COUNT = 60;

interface FindingsProps extends Reported {
  session: Session;
  onShow: (span: TimeSpan) => void;
}

function Found({session, report, damaged, onShow}: FindingsProps) {
  const {t} = useWords();
  if (!report) {
    return <Loading />;
  }
  const {notes, tuning} = report.analysis;
  const findings = adviceOf(report);
  const nothing = notes.length < TELLING_NOTE_COUNT ? 'tooFew' : 'none';
  return (
    <>
      {findings.length > 0 && <FindingList findings={findings} onShow={onShow} />}
      {(damaged || findings.length === 0) && (
        <MessageBox $tone={damaged ? 'danger' : 'accent'}>
          <Prose>{damaged ? t('summary.damaged') : t(`summary.findings.${nothing}`)}</Prose>
        </MessageBox>
      )}
      <BeginnerTip session={session} tuning={tuning} />
    </>
  );
}

export function Findings(props: FindingsProps) {
  const {t} = useWords();
  const help = (['help', 'helpTuning', 'helpFigures'] as const).map(key =>
    t(`summary.findings.${key}`),
  );
  return (
    <Section title={t('summary.findings.title')} help={help}>
      <Found {...props} />
    </Section>
  );
}
