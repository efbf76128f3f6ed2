import {randomInt, randomNormal} from 'd3-random';
import type {HeardNote} from '../pitch';
import {GAP_MS, heardNote} from './player';
import {between, type Random} from './random';
import {composePassages} from './repertoire';

/** A note of the music: its passage, and its place in it. */
export interface Written {
  passage: number;
  place: number;
}

export interface PractisedNote extends HeardNote {
  /** Null for a note that the listener made up. */
  written: Written | null;
  /** Counts each time that the player set out to play something. */
  playing: number;
}

export interface NoteToPlay extends Written {
  midi: number;
  previousMidi: number;
  /** How many times the passage was played before. */
  round: number;
  /** How far off chance alone puts this note. */
  errorCents: number;
}

/** The chances are of each note, try or passage, as their comments say. */
export interface Practiser {
  passageCount: number;
  exerciseShare: number;
  mostTries: number;
  scatterCents: number;
  /** The slowest try takes 2 to this power times as long as the quickest. */
  tempoOctaves: number;
  habit: (note: NoteToPlay) => number;
  /** Of each note: a neighbour is played, the listener misses it, or hears its octave after it. */
  wrongChance: number;
  missedChance: number;
  ghostChance: number;
  /** Of each try: it goes back a few notes or to the start, halts for a moment, or is given up. */
  restartChance: number;
  haltChance: number;
  giveUpChance: number;
  /** Of each passage: it is looped with no rest, has a few notes drilled, or comes back later. */
  loopChance: number;
  drillChance: number;
  returnChance: number;
}

const TIDY: Practiser = {
  passageCount: 6,
  exerciseShare: 0.3,
  mostTries: 6,
  scatterCents: 8,
  tempoOctaves: 2.5,
  habit: note => note.errorCents,
  wrongChance: 0,
  missedChance: 0,
  ghostChance: 0,
  restartChance: 0,
  haltChance: 0,
  giveUpChance: 0,
  loopChance: 0,
  drillChance: 0,
  returnChance: 0.3,
};

const GHOST_MS = 90;
const LEAST_DRILLED_PASSAGE = 16;

/** A session in which the player plays from these passages, try by try, at a new tempo each time. */
export function startSession(
  random: Random,
  passages: readonly (readonly number[])[],
  options: Partial<Practiser> = {},
) {
  const player = {...TIDY, ...options};
  const normal = randomNormal.source(random)();
  const whole = (least: number, most: number) => randomInt.source(random)(least, most + 1)();
  const happens = (chance: number) => random() < chance;
  const rounds = passages.map(() => 0);
  const notes: PractisedNote[] = [];
  let nowMs = 0;
  let playing = 0;

  function sound(midi: number, cents: number, durationMs: number, written: Written | null) {
    notes.push({...heardNote(midi, cents, Math.round(nowMs), durationMs), written, playing});
    nowMs += durationMs + GAP_MS;
  }

  function playNotes(passage: number, from: number, to: number, noteMs: number) {
    const midis = passages[passage];
    const haltAt = happens(player.haltChance) ? whole(from + 1, to - 1) : -1;
    for (let place = from; place < to; place++) {
      nowMs += place === haltAt ? between(random, 600, 1900) : 0;
      const midi = midis[place] + (happens(player.wrongChance) ? [-2, -1, 1, 2][whole(0, 3)] : 0);
      const cents = player.habit({
        passage,
        place,
        midi,
        previousMidi: midis[Math.max(from, place - 1)],
        round: rounds[passage],
        errorCents: player.scatterCents * normal(),
      });
      const durationMs = Math.round(noteMs * between(random, 0.8, 1.25));
      if (happens(player.missedChance)) {
        nowMs += durationMs;
      } else {
        sound(midi, cents, durationMs, {passage, place});
      }
      if (happens(player.ghostChance)) {
        sound(midi + 12, cents, GHOST_MS, null);
      }
    }
  }

  function playTry(passage: number, from = 0, to = passages[passage].length, isLooped = false) {
    const noteMs = 130 * 2 ** between(random, 0, player.tempoOctaves);
    let resumeAt = from;
    if (happens(player.restartChance)) {
      const stopAt = whole(from + 2, to - 2);
      playNotes(passage, from, stopAt, noteMs);
      nowMs += between(random, 0, 1800);
      resumeAt = happens(0.3) ? from : Math.max(from, stopAt - whole(1, 6));
    }
    const givesUp = !isLooped && resumeAt === from && happens(player.giveUpChance);
    playNotes(passage, resumeAt, givesUp ? whole(Math.ceil((from + to) / 2), to) : to, noteMs);
    nowMs += isLooped ? 0 : between(random, 1200, 5000);
    playing += 1;
  }

  function practise(passage: number, tries: number) {
    const {length} = passages[passage];
    const isLooped = happens(player.loopChance);
    const drillAfter = length >= LEAST_DRILLED_PASSAGE && happens(player.drillChance) ? 1 : 0;
    for (let done = 1; done <= tries; done++) {
      playTry(passage, 0, length, isLooped && done < tries && done !== drillAfter);
      rounds[passage] += 1;
      if (done === drillAfter) {
        const size = whole(6, 10);
        const from = whole(0, length - size);
        for (let left = whole(2, 5); left > 0; left--) {
          playTry(passage, from, from + size, false);
        }
      }
    }
  }

  return {notes, playTry, practise, rest: (restMs: number) => (nowMs += restMs)};
}

/** A session of short passages, each played several times. */
export function simulatePractice(random: Random, options: Partial<Practiser> = {}) {
  const {passageCount, exerciseShare, mostTries, returnChance} = {...TIDY, ...options};
  const below = (bound: number) => randomInt.source(random)(bound)();
  const passages = composePassages(random, passageCount, exerciseShare);
  const {notes, practise} = startSession(random, passages, options);
  passages.forEach((_, passage) => {
    practise(passage, 1 + below(mostTries));
    if (passage > 0 && random() < returnChance) {
      practise(below(passage), 1);
    }
  });
  return {notes, passages};
}

export const MESSY: Partial<Practiser> = {
  scatterCents: 14,
  wrongChance: 0.03,
  missedChance: 0.02,
  ghostChance: 0.01,
  restartChance: 0.2,
  haltChance: 0.2,
  giveUpChance: 0.1,
  loopChance: 0.15,
  drillChance: 0.3,
};

export const PRACTISERS: Record<string, Partial<Practiser>> = {
  'changes only the tempo': {},
  'plays one note in 20 wrong': {wrongChance: 0.05},
  'restarts and plays wrong notes': {restartChance: 0.3, wrongChance: 0.04},
  'is misheard on one note in 15': {missedChance: 0.04, ghostChance: 0.03},
  'restarts in half of the tries': {restartChance: 0.5},
  'halts in half of the tries': {haltChance: 0.5},
  'gives up a third of the tries': {giveUpChance: 0.33},
  'loops with no rest': {loopChance: 1},
  'drills a few notes': {drillChance: 1},
  'is a beginner, 30 cents flat ± 20': {scatterCents: 20, habit: note => note.errorCents - 30},
  'does all of these now and then': MESSY,
};
