import type {Piece} from '../practice/pieces/piece';
import type {PieceResult} from '../practice/report/pieceResults';
import type {Words} from './words';

type Named = Pick<Piece, 'id' | 'name' | 'kind' | 'key'>;

/** "A major scale", "Piece in D minor": what a piece is called until the player names it. */
const plainNameOf = ({kind, key}: Named, {t, keyName}: Words): string =>
  key ? t(`pieces.name.${kind}`, {key: keyName(key)}) : t(`pieces.kind.${kind}`);

/** The same for pieces that would bear the same name, in any language. */
const namesakeKey = ({name, kind, key}: Named) =>
  name ? `"${name}` : `${kind} ${key?.signature} ${key?.mode}`;

/**
 * Gives each piece's name by its id. It takes all known pieces, oldest first, because later ones of
 * the same name are numbered: "Piece in D minor (2)".
 */
export function pieceNamer(pieces: readonly Named[], words: Words): (id: string) => string {
  const counts = new Map<string, number>();
  const known = new Map<string, {piece: Named; number: number}>();
  for (const piece of pieces) {
    const key = namesakeKey(piece);
    const number = (counts.get(key) ?? 0) + 1;
    counts.set(key, number);
    known.set(piece.id, {piece, number});
  }
  return id => {
    const found = known.get(id);
    if (!found) {
      return words.t('pieces.kind.music');
    }
    const name = found.piece.name || plainNameOf(found.piece, words);
    return found.number > 1 ? words.t('pieces.numbered', {name, number: found.number}) : name;
  };
}

/** "6 tries · 4 min" */
export const playingInWords = ({played: {tries}, playedMs}: PieceResult, words: Words): string =>
  (tries > 1 ? `${words.t('pieces.tries', {count: tries})} · ` : '') + words.duration(playedMs);

/** "last time 61 %". Its day stands in for an accuracy that can't be compared. */
export const lastTimeInWords = ({last}: PieceResult, {t, percent, day}: Words): string =>
  last
    ? t(`pieces.last.${last.change}`, {
        then: last.accuracy === null ? day(last.localDay) : percent(last.accuracy, 0),
      })
    : t('pieces.last.first');

/** For shared text, which holds nothing that the player typed unless they ask for it. */
export const withoutNames = (pieces: readonly Piece[]): Piece[] =>
  pieces.map(piece => ({...piece, name: ''}));
