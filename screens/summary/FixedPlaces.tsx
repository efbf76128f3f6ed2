import React from 'react';
import {Compact} from '../../controls';
import {fixedPlaceSentence} from '../../format/places';
import {useWords} from '../../format/useWords';
import type {WeakPlace} from '../../practice/places';
import {usePieceNamer} from '../pieces/usePieceNamer';

/** The places that went wrong day after day, and were in tune in this session. */
export function FixedPlaces({places}: {places: readonly WeakPlace[]}) {
  const words = useWords();
  const nameOf = usePieceNamer();
  return places.map((place, index) => (
    <Compact key={index} $tone="inTune" testID="fixed-place">
      {fixedPlaceSentence(place, words, words.noteName, place.pieceId ? nameOf(place.pieceId) : '')}
    </Compact>
  ));
}
