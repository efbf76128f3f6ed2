import React, {useState} from 'react';
import {View} from 'react-native';
import {Section} from '../../controls';
import {lastTimeInWords, playingInWords} from '../../format/pieces';
import {useWords} from '../../format/useWords';
import {findPiece} from '../../practice/pieces';
import {selectPendingDigests, selectPieces, useAppSelector} from '../../store';
import {PieceDialog} from '../pieces/PieceDialog';
import {PieceRow} from '../pieces/PieceRow';
import {usePieceNamer} from '../pieces/usePieceNamer';
import type {Report} from './useReport';

interface PiecesProps extends Pick<Report, 'pieces' | 'analysis' | 'damaged'> {
  sessionId: string;
}

/** What was played, each piece beside its last time. A tap names it, joins it or splits it. */
export function Pieces({sessionId, pieces, analysis, damaged}: PiecesProps) {
  const words = useWords();
  const {t} = words;
  const nameOf = usePieceNamer();
  const known = useAppSelector(selectPieces);
  // Until then, an earlier session may yet turn out to hold the piece.
  const isHistoryAnalysed = useAppSelector(state => selectPendingDigests(state) === 0);
  const [editedId, setEditedId] = useState<string | null>(null);
  const rows = pieces.flatMap(result => {
    const piece = findPiece(known, result.played.pieceId);
    return piece ? {...result, piece} : [];
  });
  const edited = rows.find(({piece}) => piece.id === editedId);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('pieces.title')} help={t('pieces.help')}>
      <View>
        {rows.map(({piece, ...result}) => (
          <PieceRow
            key={piece.id}
            name={nameOf(piece.id)}
            opening={piece.opening}
            detail={playingInWords(result, words)}
            remark={result.last || isHistoryAnalysed ? lastTimeInWords(result, words) : undefined}
            isGoodNews={result.last?.change === 'closer'}
            figure={words.percent(result.accuracy, 0)}
            inTuneShare={result.accuracy / 100}
            glyph={piece.kind === 'music' && piece.name === '' ? 'pencil-outline' : undefined}
            onPress={() => setEditedId(piece.id)}
          />
        ))}
      </View>
      {edited && (
        <PieceDialog
          sessionId={sessionId}
          piece={edited.piece}
          played={edited.played}
          analysis={damaged ? null : analysis}
          onClose={() => setEditedId(null)}
        />
      )}
    </Section>
  );
}
