// Days of simulated practice as the app takes them in, and how well it then knows their pieces.
import {greatest, range, rollups, sum} from 'd3-array';
import type {HeardNote} from '../pitch';
import {analyseSession} from '../practice/analysis';
import {recognise, rejoined, type PlayedPiece, type Repertoire} from '../practice/pieces';
import {placesOf} from '../practice/places';
import {finish} from '../practice/steps';
import {PLAIN_TERMS} from './player';
import {createRandom} from './random';
import {musicOn, playThrough} from './stand';

const D6 = 86;

/** One session a day, each analysed and recognised in turn. */
export function diaryOf(
  days: readonly (readonly HeardNote[])[],
  known: Repertoire = [],
  idPrefix = 'day',
) {
  let repertoire = known;
  const sessions = days.map((notes, localDay) => {
    const id = `${idPrefix}${localDay}`;
    const analysis = finish(analyseSession(PLAIN_TERMS, notes));
    const recognition = finish(recognise(repertoire, id, analysis));
    repertoire = recognition.repertoire;
    return {
      ...PLAIN_TERMS,
      id,
      localDay,
      label: '',
      leftOut: false,
      analysis,
      pieces: recognition.played,
    };
  });
  sessions.forEach(session => (session.pieces = rejoined(session.pieces, repertoire)));
  return {sessions, repertoire};
}

const pieceAt = (pieces: PlayedPiece[], atMs: number) =>
  pieces.find(({spans}) => spans.some(({fromMs, toMs}) => fromMs <= atMs && atMs <= toMs))?.pieceId;

/**
 * Over a pupil's sessions so many days ago: the share of notes that lie under their music's
 * commonest id, the share under an id of other music, and how many pieces too many there are.
 */
export function recognitionRates(daysAgo: number[], seed: number, scatterCents: number) {
  const random = createRandom(seed);
  const days = daysAgo.map(day => {
    const music = musicOn(day, seed);
    return playThrough(random, music, {scatterCents}).map(note => ({
      ...note,
      music: music[note.written?.passage ?? 0],
    }));
  });
  const {sessions, repertoire} = diaryOf(days);
  const notes = days.flatMap((ofDay, day) =>
    ofDay
      .filter(({music}) => music.kind !== 'tuning')
      .map(({music, startMs}) => ({name: music.name, id: pieceAt(sessions[day].pieces, startMs)})),
  );
  const given = notes.filter(({id}) => id);
  /** For each value of one key, how many notes have the commonest value of the other. */
  const commonest = (key: 'name' | 'id', other: 'name' | 'id') =>
    rollups(
      given,
      same => same.length,
      note => note[key],
      note => note[other],
    ).map(([, counts]) => greatest(counts.map(([, count]) => count)));
  const ofNames = commonest('name', 'id');
  return {
    recognised: sum(ofNames) / notes.length,
    confused: (given.length - sum(commonest('id', 'name'))) / notes.length,
    extraPieces: repertoire.length - ofNames.length,
  };
}

/**
 * The share of weeks in which the short shift of today's study is named on the last day, and in
 * which anything else is.
 */
export function overDaysRates(
  weeks: number,
  seed: number,
  scatterCents: number,
  hasFault: boolean,
) {
  const told = range(seed, seed + weeks).map(week => {
    const random = createRandom(week);
    const [tuning, , study] = musicOn(0, week);
    const music = [tuning, hasFault ? study : {...study, weakPlace: undefined}];
    const {sessions} = diaryOf(range(7).map(() => playThrough(random, music, {scatterCents})));
    return finish(placesOf(sessions)).weak.map(
      ({midis}) => hasFault && midis.some(midi => midi >= D6),
    );
  });
  return {
    named: told.filter(places => places.includes(true)).length / weeks,
    extra: told.filter(places => places.includes(false)).length / weeks,
  };
}
