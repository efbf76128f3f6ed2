import {isWholeWithin} from './isWholeWithin';

export type Stored = Record<string, unknown>;
export type RecordKind = 'settings' | 'session' | 'piece' | 'goal' | 'deletion';

type Upgrade = Partial<Record<RecordKind, (stored: Stored) => Stored>>;

const stampOf = (time: unknown) => Date.parse(String(time));

/**
 * Each step makes a record of one format into the next, beginning with format 1. A step gives new
 * fields the values that leave every figure as it was, and null to what was never measured.
 */
const UPGRADES: readonly Upgrade[] = [
  {
    session: stored => ({
      ...stored,
      stamp: stampOf(stored.endedAt),
      utcOffsetMinutes: null,
      listenedMs: stored.activeMs,
      faintMs: null,
      temperament: 'equal',
      key: null,
      leftOut: false,
      digest: null,
    }),
    // Format 1 does not say when a goal was archived, so no earlier session counts towards it.
    goal: stored => ({
      ...stored,
      activeSpans:
        stored.status === 'archived' && !stored.metAt
          ? []
          : [
              {
                after: stampOf(stored.createdAt),
                until: stored.metAt ? stampOf(stored.metAt) : null,
              },
            ],
    }),
  },
  {
    session: stored => ({
      ...stored,
      maskedMs: null,
      isScoreFinal: Boolean(stored.digest),
      digest: null,
      pieces: null,
    }),
  },
];

export const SCHEMA_VERSION = UPGRADES.length + 1;

export const isStored = (value: unknown): value is Stored =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Every record names its own format, so an upgrade is never half done. Format 1's lists name none. */
export const versioned = (record: object): Stored => ({...record, schemaVersion: SCHEMA_VERSION});

export const isFromNewerVersion = (value: unknown): value is Stored =>
  isStored(value) &&
  typeof value.schemaVersion === 'number' &&
  value.schemaVersion > SCHEMA_VERSION;

/** The record in today's format, or null if it is of none that this version knows. */
export function upgrade(kind: RecordKind, value: unknown): Stored | null {
  if (!isStored(value)) {
    return null;
  }
  const {schemaVersion: version = 1} = value;
  if (typeof version !== 'number' || !isWholeWithin(version, 1, SCHEMA_VERSION)) {
    return null;
  }
  return UPGRADES.slice(version - 1).reduce(
    (stored, step) => step[kind]?.(stored) ?? stored,
    value,
  );
}
