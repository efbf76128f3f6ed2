import React from 'react';
import {FindingList} from '../../charts/FindingList';
import {Loading, MessageBox, Prose, Section} from '../../controls';
import {useWords} from '../../format/useWords';
import type {WeakPlace} from '../../practice/places';
import {adviceOf, whyNoAdvice} from '../../practice/report/advice';
import type {Session} from '../../practice/sessions/session';
import {usePieceNamer} from '../pieces/usePieceNamer';
import {BeginnerTip} from './BeginnerTip';
import type {Report} from './useReport';

interface FindingsProps extends Pick<Report, 'advice' | 'damaged'> {
  session: Session;
  onShow: (place: WeakPlace) => void;
}

function Found({session, advice, damaged, onShow}: FindingsProps) {
  const {t} = useWords();
  const pieceNameOf = usePieceNamer();
  if (!advice) {
    return <Loading />;
  }
  const findings = adviceOf(advice);
  const nothing = whyNoAdvice(session, advice);
  return (
    <>
      {findings.length > 0 && <FindingList {...{findings, pieceNameOf, onShow}} />}
      {(damaged || findings.length === 0) && (
        <MessageBox $tone={damaged ? 'danger' : 'accent'}>
          <Prose>{damaged ? t('summary.damaged') : t(`summary.findings.${nothing}`)}</Prose>
        </MessageBox>
      )}
      <BeginnerTip session={session} tuning={advice.analysis.tuning} />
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
