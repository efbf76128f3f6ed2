import chevronDown from '@iconify-icons/mdi/chevron-down';
import chevronUp from '@iconify-icons/mdi/chevron-up';
import React, {useState, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {Detail, Icon, Prose, Row, Strong, Touchable, type Tone} from '../controls';
import {useWords} from '../format/useWords';
import {accuracyPercent, type NoteTotals} from '../practice/noteTotals';
import {roundedMeanCents, verdictOfNote} from '../practice/sessionFigures';
import {isRare} from '../practice/weakestNotes';
import {useTextScale} from '../theme';
import {describeNote, toneOfVerdict} from './noteLook';

/** Shares of a row's width. */
const SHARES = {note: 5, count: 4.4, inTune: 5.6, bar: 4.6, cents: 3.4};
const CHEVRON_DP = 18;
/** A mean this far off fills its half of the bar. */
const FULL_BAR_CENTS = 25;
/** Five columns can't hold larger text. From `BARLESS_SCALE` on, the bar makes room. */
const MAX_SCALE = 1.3;
const BARLESS_SCALE = 1.1;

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

const Detailed = styled.View`
  padding-bottom: 12px;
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

const capped = {maxFontSizeMultiplier: MAX_SCALE};

/** Each row says what its figures are, so screen readers skip the headings. */
export function NoteTableHead() {
  const {t} = useWords();
  const hasBar = useTextScale() < BARLESS_SCALE;
  const heading = (column: Exclude<keyof typeof SHARES, 'bar'>) => (
    <Cell $column={column}>
      <Detail {...capped}>{t(`charts.table.${column}`)}</Detail>
    </Cell>
  );
  return (
    <Headings aria-hidden $gap={0}>
      {heading('note')}
      {heading('count')}
      {heading('inTune')}
      {hasBar && <Cell $column="bar" />}
      {heading('cents')}
    </Headings>
  );
}

interface NoteRowProps {
  row: NoteTotals;
  toleranceCents: number;
  expanded: boolean;
  onPress: () => void;
}

/** A row of the table. Its children show under it while it is expanded. */
export function NoteRow({
  row,
  toleranceCents,
  expanded,
  onPress,
  children,
}: PropsWithChildren<NoteRowProps>) {
  const words = useWords();
  const hasBar = useTextScale() < BARLESS_SCALE;
  const cents = roundedMeanCents(row);
  const plain = isRare(row) ? 'detail' : 'text';
  const tone = isRare(row) ? 'detail' : toneOfVerdict(verdictOfNote(row, toleranceCents));
  return (
    <View>
      <Touchable
        testID="note-row"
        aria-label={describeNote(row, toleranceCents, words)}
        aria-expanded={expanded}
        onPress={onPress}
      >
        <Row $gap={0}>
          <Cell $column="note">
            <Strong {...capped} $tone={plain}>
              {words.noteName(row.midi)}
            </Strong>
          </Cell>
          <Cell $column="count">
            <Prose {...capped} $tone={plain}>
              {words.number(row.count)}
            </Prose>
          </Cell>
          <Cell $column="inTune">
            <Prose {...capped} $tone={plain}>
              {words.percent(accuracyPercent(row.inTuneCount, row.count))}
            </Prose>
          </Cell>
          {hasBar && <MeanBar cents={cents} tone={tone} />}
          <Cell $column="cents">
            <Strong {...capped} $tone={tone}>
              {words.signed(cents)}
            </Strong>
          </Cell>
          <Icon glyph={expanded ? chevronUp : chevronDown} sizeDp={CHEVRON_DP} tone="detail" />
        </Row>
      </Touchable>
      {expanded && <Detailed>{children}</Detailed>}
    </View>
  );
}

interface NoteTableProps {
  rows: readonly NoteTotals[];
  toleranceCents: number;
  renderDetail: (row: NoteTotals) => ReactNode;
}

/** A table of a few rows. A long one goes into a list, as `NoteTableHead` and `NoteRow`. */
export function NoteTable({rows, toleranceCents, renderDetail}: NoteTableProps) {
  const [expandedMidi, setExpandedMidi] = useState<number | null>(null);
  return (
    <View>
      <NoteTableHead />
      {rows.map(row => {
        const expanded = row.midi === expandedMidi;
        return (
          <NoteRow
            key={row.midi}
            row={row}
            toleranceCents={toleranceCents}
            expanded={expanded}
            onPress={() => setExpandedMidi(expanded ? null : row.midi)}
          >
            {expanded && renderDetail(row)}
          </NoteRow>
        );
      })}
    </View>
  );
}
