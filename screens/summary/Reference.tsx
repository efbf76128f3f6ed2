import React from 'react';
import {Detail} from '../../controls';
import {useWords} from '../../format/useWords';
import type {Report} from '../../practice/report';
import {atA} from '../../format/tuning';

/** Says so where cents are counted from the violin's A and not the session's. */
export function Reference({report}: {report: Report | null}) {
  const words = useWords();
  return (
    report &&
    report.analysis.referenceCents !== 0 && (
      <Detail>
        {words.t('summary.countedAt', atA(Math.round(report.analysis.tuning.a4Hz), words))}
      </Detail>
    )
  );
}
