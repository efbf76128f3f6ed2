import {verdictShares} from '../../synth/progress';
import {createRandom} from '../../synth/random';
import {STORIES, STORIES_KEPT_ASIDE} from '../../synth/stories';

// `npm run bench -- verdict` takes more histories, on another seed.
const SEED = 11;

/** A rate near its target needs many tellings. Long histories are far from theirs, and slow. */
function historiesFor({plans, needsNotes, truth}) {
  const {length} = plans(createRandom(SEED));
  if (needsNotes || length > 100) {
    return 40;
  }
  return length <= 20 || truth.length === 0 ? 600 : 120;
}

const sharesOf = story => verdictShares(story, historiesFor(story), SEED);

const ALL = [...STORIES, ...STORIES_KEPT_ASIDE];

test.each(ALL.filter(story => story.truth.length > 0))(
  'a player who $name is told so at least 90 % of the time',
  story => expect(sharesOf(story).named).toBeGreaterThanOrEqual(90),
);

test.each(ALL.filter(story => story.truth.length === 0))(
  'a player who $name is told of a change at most 5 % of the time',
  story => expect(sharesOf(story).falseChange).toBeLessThanOrEqual(5),
);
