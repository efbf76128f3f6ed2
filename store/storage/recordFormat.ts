import * as v from 'valibot';
import {goalSchema} from '../../practice/goals/goal';
import {knownPieceSchema} from '../../practice/pieces';
import {upgrade, versioned, type RecordKind, type Stored} from './upgrades';

/** How one kind of record is kept, in the database and in a backup. */
export interface RecordFormat<T> {
  pack(record: T): Stored;
  /** Upgrades and checks a stored record. Gives null if it is damaged. */
  unpack(stored: unknown): T | null;
}

export const recordFormat = <T extends object>(
  kind: RecordKind,
  schema: v.GenericSchema<unknown, T>,
  pack: (record: T) => object = record => record,
): RecordFormat<T> => ({
  pack: record => versioned(pack(record)),
  unpack(stored) {
    const result = v.safeParse(schema, upgrade(kind, stored));
    return result.success ? result.output : null;
  },
});

export const goalFormat = recordFormat('goal', goalSchema);

export const pieceFormat = recordFormat('piece', knownPieceSchema);

export const deletionFormat = recordFormat(
  'deletion',
  v.object({id: v.string(), noteCount: v.pipe(v.number(), v.integer())}),
  ({id, noteCount}) => ({id, noteCount}),
);
