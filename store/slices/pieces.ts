import type {Action} from '@reduxjs/toolkit';
import type {Piece} from '../../practice/pieces/piece';
import {allDeleted} from './shared';

/** Oldest first. */
export const selectPieces = (state: {pieces: readonly Piece[]}) => state.pieces;

export function pieces(state: readonly Piece[] = [], action: Action): readonly Piece[] {
  return allDeleted.match(action) ? [] : state;
}
