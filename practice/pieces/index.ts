export {partsOf, renamePiece, splitOff} from './choices';
export type {Piece, PlayedPiece, TimeSpan} from './piece';
export {recognise, type Recognition} from './recognise';
export {rejoined} from './rejoined';
export {
  findPiece,
  joinPieces,
  knownPieceSchema,
  type KnownPiece,
  type Repertoire,
} from './repertoire';
export {mergeRepertoires, tidyRepertoire} from './upkeep';
