import {weakMapMemoize} from '@reduxjs/toolkit';
import {pieceNamer} from '../../format/pieces';
import {useWords} from '../../format/useWords';
import {selectPieces, useAppSelector} from '../../store';

const sharedNamer = weakMapMemoize(pieceNamer);

/** Gives a piece's name by its id. */
export const usePieceNamer = () => sharedNamer(useAppSelector(selectPieces), useWords());
