import {findingSentences} from '../../format/findings';
import {createWords} from '../../format/words';
import {findingsOf} from '../../practice/findings';
import {analyseSession} from '../../practice/analysis';
import {DEFAULT_SETTINGS} from '../../practice/sessions/settings';
import {finish} from '../../practice/steps';
import {tagOf} from '../../synth/habits';
import {asHeard, played} from '../../synth/intentions';
import {PLAIN_TERMS} from '../../synth/player';
import {createRandom} from '../../synth/random';

export const english = createWords('en', DEFAULT_SETTINGS);

export const read = (notes, conditions = {}) =>
  finish(analyseSession({...PLAIN_TERMS, ...conditions}, notes));
export const found = (notes, conditions = {}) => finish(findingsOf(read(notes, conditions)));
export const tags = (notes, conditions = {}) => found(notes, conditions).map(tagOf);

export const inWords = finding => {
  const {observation, advice} = findingSentences(finding, english);
  return `${observation} ${advice}`.replace(/\u00a0/g, ' ');
};
export const said = (notes, conditions = {}) => found(notes, conditions).map(inWords);

/** Up and down again, without the top and bottom notes twice. */
export const upAndDown = midis => [...midis, ...midis.slice(1, -1).reverse()];

export const G_MAJOR_OCTAVE = [55, 57, 59, 60, 62, 64, 66, 67];
export const G_MAJOR_FIRST_POSITION = [...G_MAJOR_OCTAVE, 69, 71, 72, 74, 76, 78, 79, 81, 83];

/** Steady open strings and fingers that scatter, as the listener reports them. */
export const heardFrom = (midis, manner = {}, seed = 1) =>
  asHeard(played(createRandom(seed), midis, {scatterCents: 4, ...manner}));

/** The same playing on a violin tuned this much higher. */
export const retuned = (notes, cents) =>
  asHeard(
    notes.map(({meantMidi, midi, cents: own}) => ({
      midi: meantMidi,
      offCents: 100 * (midi - meantMidi) + own + cents,
    })),
  );
