import {groups} from 'd3-array';
import {finish} from '../practice/steps';
import {triesOf, type Try} from '../practice/tries';
import {simulatePractice, type PractisedNote, type Practiser} from './practiser';
import {createRandom} from './random';

/** Two stretches of playing are the same, or are of the same music, if they share this much. */
const MOST = 0.6;
/** A playing is a repeat if one earlier playing had this much of its music. */
const REPEATED = 0.8;

const musicOf = (notes: readonly PractisedNote[]) =>
  new Set(notes.flatMap(({written}) => (written ? 1000 * written.passage + written.place : [])));

const shareIn = <Item>(part: Set<Item>, whole: Set<Item>) =>
  Array.from(part).filter(item => whole.has(item)).length / part.size;

/** Holds the tries that are found against what the player set out to play. */
function judgeTries(notes: readonly PractisedNote[]) {
  const notesOf = ({fromNote, toNote}: Try) => notes.slice(fromNote, toNote);
  const matches = finish(triesOf(notes, 10)).passages.flatMap(tries =>
    tries.slice(1).map((attempt, index) => {
      const music = musicOf(notesOf(attempt));
      const isTrue = shareIn(music, musicOf(notesOf(tries[index]))) >= MOST;
      return {attempt, before: tries[index], music, isTrue, played: new Set(notesOf(attempt))};
    }),
  );
  const playings = groups(notes, note => note.playing).map(([, played]) => ({
    played: new Set(played),
    music: musicOf(played),
  }));
  const repeats = playings.filter(({music}, index) =>
    playings.slice(0, index).some(earlier => shareIn(music, earlier.music) >= REPEATED),
  );
  const missed = repeats.filter(
    ({played, music}) =>
      !matches.some(
        match =>
          match.isTrue &&
          shareIn(match.played, played) >= MOST &&
          shareIn(music, match.music) >= MOST,
      ),
  );
  return {repeats, missed, matches, falseMatches: matches.filter(match => !match.isTrue)};
}

/** The share of repeats that are matched, and of matches that are false. */
export function tryRatesOf(practiser: Partial<Practiser>, sessions: number, firstSeed: number) {
  let [repeats, missed, matches, falseMatches] = [0, 0, 0, 0];
  for (let seed = firstSeed; seed < firstSeed + sessions; seed++) {
    const judged = judgeTries(simulatePractice(createRandom(seed), practiser).notes);
    repeats += judged.repeats.length;
    missed += judged.missed.length;
    matches += judged.matches.length;
    falseMatches += judged.falseMatches.length;
  }
  return {matchedShare: 1 - missed / repeats, falseShare: falseMatches / matches};
}
