import type {Action} from '@reduxjs/toolkit';
import type {Repertoire} from '../../practice/pieces';
import {allDeleted, recordsLoaded, repertoireChanged, withNewIds} from './shared';

/** In the order in which they were recognised. */
export const selectPieces = (state: {pieces: Repertoire}) => state.pieces;

export function pieces(state: Repertoire = [], action: Action): Repertoire {
  if (repertoireChanged.match(action)) {
    return action.payload.repertoire;
  }
  if (recordsLoaded.match(action)) {
    return withNewIds(state, action.payload.pieces);
  }
  return allDeleted.match(action) ? [] : state;
}
