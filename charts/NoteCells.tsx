import React, {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Compact, Detail, Row, type Tone} from '../controls';
import {notesInWords} from '../format/findings';
import {useWords} from '../format/useWords';
import {accuracyPercent} from '../practice/statistics/noteTotals';
import {roundedMeanCents, intonationOfNote} from '../practice/report/sessionFigures';
import {isRare} from '../practice/report/weakestNotes';
import {COLUMN_DP, useTextScale} from '../theme';
import {toneOfIntonation, type NamedTotals} from './noteLook';

/** Shares of a row's width. */
const SHARES = {note: 4.8, count: 4.2, inTune: 6.2, bar: 4, cents: 4.4};
export const CHEVRON_DP = 18;
/** A mean this far off fills its half of the bar. */
const FULL_BAR_CENTS = 25;
/** The room that the columns need at the usual text size. With less, first the bar goes. */
const WITH_BAR_DP = 350;
const WITHOUT_BAR_DP = 280;

function useFit() {
  const roomDp = Math.min(COLUMN_DP, useWindowDimensions().width) / useTextScale();
  return {hasBar: roomDp >= WITH_BAR_DP, hasColumns: roomDp >= WITHOUT_BAR_DP};
}

const Cell = styled.View<{$column: keyof typeof SHARES}>`
  flex: ${({$column}) => SHARES[$column]} 1 0px;
  align-items: ${({$column}) => ($column === 'note' ? 'flex-start' : 'flex-end')};
`;

const Track = styled.View`
  width: 84%;
  height: 12px;
  border-radius: 2px;
  background-color: ${({theme}) => theme.panel};
`;

const Mark = styled.View<{$tone: Tone}>`
  position: absolute;
  height: 100%;
  background-color: ${({theme, $tone}) => theme[$tone]};
`;

const Centre = styled(Mark)`
  left: 50%;
  top: -3px;
  width: 1px;
  height: 18px;
`;

const Headings = styled(Row)`
  padding-right: ${CHEVRON_DP}px;
  align-items: flex-end;
`;

const Lines = styled.View`
  flex: 1;
  padding: 6px 0;
`;

function MeanBar({cents, tone}: {cents: number; tone: Tone}) {
  const percent = 50 * Math.min(1, Math.abs(cents) / FULL_BAR_CENTS);
  return (
    <Cell $column="bar">
      <Track>
        <Mark
          $tone={tone}
          style={{left: `${cents < 0 ? 50 - percent : 50}%`, width: `${percent}%`}}
        />
        <Centre $tone="detail" />
      </Track>
    </Cell>
  );
}

/** Each row says what its figures are, so screen readers skip the headings. */
export function NoteTableHead() {
  const {t} = useWords();
  const {hasBar, hasColumns} = useFit();
  const heading = (column: Exclude<keyof typeof SHARES, 'bar'>) => (
    <Cell $column={column}>
      <Detail>{t(`charts.table.${column}`)}</Detail>
    </Cell>
  );
  return (
    hasColumns && (
      <Headings aria-hidden $gap={0}>
        {heading('note')}
        {heading('count')}
        {heading('inTune')}
        {hasBar && <Cell $column="bar" />}
        {heading('cents')}
      </Headings>
    )
  );
}

/** With very large text, two lines take the place of the columns. */
export const NoteCells = memo(function Cells({
  row,
  toleranceCents,
}: {
  row: NamedTotals;
  toleranceCents: number;
}) {
  const words = useWords();
  const {hasBar, hasColumns} = useFit();
  const cents = roundedMeanCents(row, toleranceCents);
  const accuracy = words.percent(accuracyPercent(row.inTuneCount, row.count));
  const plain = isRare(row) ? 'detail' : 'text';
  const tone = toneOfIntonation(intonationOfNote(row, toleranceCents));
  const name = <Compact $tone={plain}>{words.noteName(row.midi, row.spelled)}</Compact>;
  const mean = <Compact $tone={tone}>{words.signed(cents)}</Compact>;
  if (!hasColumns) {
    return (
      <Lines>
        <Row $spread>
          {name}
          {mean}
        </Row>
        <Detail>
          {words.t('charts.table.line', {notes: notesInWords(row.count, words), accuracy})}
        </Detail>
      </Lines>
    );
  }
  return (
    <>
      <Cell $column="note">{name}</Cell>
      <Cell $column="count">
        <Detail $tone={plain}>{words.number(row.count)}</Detail>
      </Cell>
      <Cell $column="inTune">
        <Detail $tone={plain}>{accuracy}</Detail>
      </Cell>
      {hasBar && <MeanBar cents={cents} tone={tone} />}
      <Cell $column="cents">{mean}</Cell>
    </>
  );
});
