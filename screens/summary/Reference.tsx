import React from 'react';
import {Detail} from '../../controls';
import {referenceLines} from '../../format/tuning';
import {useWords} from '../../format/useWords';
import type {Analysis} from '../../practice/analysis';

/** Stands over whatever is counted from another A than the session's. */
export function Reference({analysis}: {analysis: Analysis | null}) {
  const words = useWords();
  const [line] = analysis ? referenceLines(analysis, words) : [];
  return line ? <Detail>{line}</Detail> : null;
}
