// A note that outlasts the contour's memory is measured in parts.
import {toTenths} from '../cents';
import {SETTLED_CENTS} from './landing';
import type {Segment} from './segment';

export interface LongNote {
  /** The first part, with the counts and the end of them all. */
  whole: Segment;
  /** The hops of the parts by their centres, so that a note held for hours takes no more room. */
  hopsByCentre: Map<number, number>;
}

function medianCentreOf(hopsByCentre: LongNote['hopsByCentre'], hops: number): number {
  let seen = 0;
  return [...hopsByCentre]
    .sort(([a], [b]) => a - b)
    .find(([, own]) => (seen += own) >= hops / 2)![0];
}

/** The first part tells where the finger landed, and the last where it ended. */
function joinedLanding({landing, startMs}: Segment, part: Segment): Segment['landing'] {
  if (!landing || !part.landing) {
    return landing;
  }
  const {endPitch, settleMs} = part.landing;
  const hasMoved = Math.abs(endPitch - landing.endPitch) > SETTLED_CENTS;
  return {...landing, endPitch, ...(hasMoved && {settleMs: part.startMs - startMs + settleMs})};
}

/** The note so far, if there is one, with its next part. */
export function withPart(note: LongNote | null, part: Segment): LongNote {
  const hopsByCentre = new Map(note?.hopsByCentre);
  const centre = toTenths(part.centre);
  hopsByCentre.set(centre, (hopsByCentre.get(centre) ?? 0) + part.hops);
  if (note === null) {
    return {whole: part, hopsByCentre};
  }
  const {whole} = note;
  const hops = whole.hops + part.hops;
  return {
    whole: {
      ...whole,
      endMs: part.endMs,
      hops,
      centre: medianCentreOf(hopsByCentre, hops),
      landing: joinedLanding(whole, part),
      power: Math.max(whole.power, part.power),
      pairedHops: whole.pairedHops + part.pairedHops,
      interval: whole.pairedHops > part.pairedHops ? whole.interval : part.interval,
    },
    hopsByCentre,
  };
}
