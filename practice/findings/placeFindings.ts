import type {Analysis} from '../analysis/types';
import {badLandingsOf, type BadLanding} from './badLandings';
import {placesOf, type WeakPlace} from '../places';
import {finish} from '../steps';

export type PlaceFinding = (WeakPlace & {atMs: number[]}) | BadLanding;

/** Findings about places in the music, and about how notes were reached. */
export const placeFindings = (analysis: Analysis): PlaceFinding[] => [
  ...finish(placesOf([], analysis)).weak.map(place => ({
    ...place,
    atMs: place.spans.map(span => span.fromMs),
  })),
  ...badLandingsOf(analysis),
];
