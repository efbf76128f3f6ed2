import React, {useState} from 'react';
import {View} from 'react-native';
import {Button, Section} from '../../controls';
import {percentsInWords, pieceDaysInWords} from '../../format/trends';
import {useWords} from '../../format/useWords';
import type {Trends} from '../../practice/trends';
import {selectPieces, useAppSelector} from '../../store';
import {PieceRow} from '../pieces/PieceRow';
import {usePieceNamer} from '../pieces/usePieceNamer';

const ROWS = {first: 5, more: 20};

/** How each piece went. A tap shows that piece alone. */
export function Pieces({trends, onPress}: {trends: Trends; onPress: (pieceId: string) => void}) {
  const words = useWords();
  const {t} = words;
  const known = useAppSelector(selectPieces);
  const nameOf = usePieceNamer();
  const [shownCount, setShownCount] = useState(ROWS.first);
  return (
    <Section title={t('trends.pieces.title')} help={t('trends.pieces.help')}>
      <View>
        {trends.pieces.slice(0, shownCount).map(piece => (
          <PieceRow
            key={piece.pieceId}
            name={nameOf(piece.pieceId)}
            opening={known.find(({id}) => id === piece.pieceId)?.opening ?? []}
            detail={pieceDaysInWords(piece, trends.today, words)}
            figure={percentsInWords(piece.accuracies, words)}
            inTuneShare={piece.accuracies[piece.accuracies.length - 1] / 100}
            onPress={() => onPress(piece.pieceId)}
          />
        ))}
      </View>
      {trends.pieces.length > shownCount && (
        <Button
          label={t('trends.pieces.more')}
          icon="chevron-down"
          onPress={() => setShownCount(shownCount + ROWS.more)}
        />
      )}
    </Section>
  );
}
