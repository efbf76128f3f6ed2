import React, {useCallback, useState} from 'react';
import {pieceNamer, withoutNames} from '../../format/pieces';
import {shareTextOf} from '../../format/shareText';
import {useWords} from '../../format/useWords';
import {findPiece, type Piece} from '../../practice/pieces';
import type {Advice} from '../../practice/report/advice';
import type {PieceResult} from '../../practice/report/pieceResults';
import type {Session} from '../../practice/sessions/session';
import {selectPieces, useAppSelector} from '../../store';
import {ShareDialog} from '../pieces/ShareDialog';
import {useShareText} from '../shell/useShareText';

/** Share acts at once, unless the player has named one of the pieces. Then `dialog` asks about names. */
export function useSharing(session: Session, advice: Advice | null, results: PieceResult[]) {
  const words = useWords();
  const known = useAppSelector(selectPieces);
  const [isAsking, setIsAsking] = useState(false);
  const textOf = useCallback(
    (pieces: readonly Piece[]) =>
      advice
        ? shareTextOf(session, advice, words, {results, nameOf: pieceNamer(pieces, words)})
        : '',
    [session, advice, results, words],
  );
  const share = useShareText(() => textOf(withoutNames(known)));
  const hasNames = results.some(({played}) => findPiece(known, played.pieceId)?.name);
  return {
    button: {
      icon: 'share-variant',
      // Shared any sooner, the text would lack its advice.
      disabled: !advice,
      onPress: hasNames ? () => setIsAsking(true) : share,
    } as const,
    dialog: isAsking && (
      <ShareDialog
        title={words.t('summary.shareSummary')}
        textOf={textOf}
        onClose={() => setIsAsking(false)}
      />
    ),
  };
}
