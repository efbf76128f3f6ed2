import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Trends} from '../../practice/trends';
import {noteReportOf} from '../../practice/trends/noteReport';

/** Worked out once for a period. `useMemo` would lose it each time that a touch interrupts the drawing. */
export const noteReportFor = weakMapMemoize(({dated}: Trends) => noteReportOf(dated));
