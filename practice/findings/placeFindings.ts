import type {Analysis} from '../analysis/types';
import {badLandingsOf, type BadLanding} from './badLandings';
import {weakPlacesOf, type WeakPlace} from './weakPlaces';

export type PlaceFinding = WeakPlace | BadLanding;

/** Findings about places in the music, and about how notes were reached. */
export const placeFindings = (analysis: Analysis): PlaceFinding[] => [
  ...weakPlacesOf(analysis),
  ...badLandingsOf(analysis),
];
