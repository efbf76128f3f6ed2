import React, {useState, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {Button, Icon, Row, Touchable} from '../controls';
import {useWords} from '../format/useWords';
import {CHEVRON_DP, NoteCells, NoteTableHead} from './NoteCells';
import {describeNote, type NamedTotals} from './noteLook';

/** A longer table opens on so many rows, unless only a few more follow. */
const FIRST_ROWS = 8;
const FEW_MORE_ROWS = 2;

const Detailed = styled.View`
  padding-bottom: 12px;
`;

interface NoteRowProps {
  row: NamedTotals;
  toleranceCents: number;
  expanded: boolean;
  onPress: () => void;
}

/** A row of the table. Its children show under it while it is expanded. */
function NoteRow({
  row,
  toleranceCents,
  expanded,
  onPress,
  children,
}: PropsWithChildren<NoteRowProps>) {
  const words = useWords();
  return (
    <View>
      <Touchable
        testID="note-row"
        aria-label={describeNote(row, toleranceCents, words)}
        aria-expanded={expanded}
        onPress={onPress}
      >
        <Row $gap={0}>
          <NoteCells row={row} toleranceCents={toleranceCents} />
          <Icon
            glyph={expanded ? 'chevron-up' : 'chevron-down'}
            sizeDp={CHEVRON_DP}
            tone="detail"
          />
        </Row>
      </Touchable>
      {expanded && <Detailed>{children}</Detailed>}
    </View>
  );
}

interface NoteTableProps {
  rows: readonly NamedTotals[];
  toleranceCents: number;
  renderDetail: (row: NamedTotals) => ReactNode;
}

/** A row for each note, of which one at a time expands. */
export function NoteTable({rows, toleranceCents, renderDetail}: NoteTableProps) {
  const [expandedMidi, setExpandedMidi] = useState<number | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const {t} = useWords();
  const isCut = !showsAll && rows.length > FIRST_ROWS + FEW_MORE_ROWS;
  return (
    <View>
      <NoteTableHead />
      {(isCut ? rows.slice(0, FIRST_ROWS) : rows).map(row => {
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
      {isCut && (
        <Button
          label={t('charts.table.all', {total: rows.length})}
          icon="chevron-down"
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}
