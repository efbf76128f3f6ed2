import {sizeOf} from '../tries/spans';
import {mayJoin, type KnownPiece} from './repertoire';
import type {Segment} from './segments';

/** Segments that are taken to be one piece. */
export interface Group {
  /** In no order. */
  segments: Segment[];
  stepCount: number;
  /** None if the music is new. Several if this session shows them to be one. */
  pieces: KnownPiece[];
}

/** The segments of a session, in groups that only ever grow together. */
export class Groups {
  private readonly byMember = new Map<Segment | KnownPiece, Group>();

  of(member: Segment | KnownPiece): Group {
    const group =
      this.byMember.get(member) ??
      ('id' in member
        ? {segments: [], stepCount: 0, pieces: [member]}
        : {segments: [member], stepCount: sizeOf(member), pieces: []});
    this.byMember.set(member, group);
    return group;
  }

  /** Unites them, unless both are known pieces. */
  link(a: Group, b: Group): void {
    if (a.pieces.length === 0 || b.pieces.length === 0) {
      this.join(a, b);
    }
  }

  /** Unites them, known pieces too if the player's choices allow it. */
  join(a: Group, b: Group): void {
    if (a === b || !a.pieces.every(piece => b.pieces.every(other => mayJoin(piece, other)))) {
      return;
    }
    const [large, small] = a.segments.length >= b.segments.length ? [a, b] : [b, a];
    large.stepCount += small.stepCount;
    small.segments.forEach(segment => large.segments.push(segment));
    large.pieces.push(...small.pieces);
    [...small.segments, ...small.pieces].forEach(member => this.byMember.set(member, large));
  }
}
