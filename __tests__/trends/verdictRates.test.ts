import {LEAN_STORIES, leanShares} from '../../synth/leans';
import {verdictShares} from '../../synth/progress';
import {createRandom} from '../../synth/random';
import {STORIES_OF_CHANGE, STORIES_OF_FAINT_CHANGE} from '../../synth/storiesOfChange';
import {STORIES_OF_NO_CHANGE} from '../../synth/storiesOfNoChange';

// `npm run bench -- verdict` takes more histories, on another seed.
const SEED = 11;

/** A few tellings settle a rate that is far from its target. One that is near needs many. */
function sharesOf(story) {
  if (story.needsNotes || story.plans(createRandom(SEED)).length > 200) {
    return verdictShares(story, 40, SEED);
  }
  const changes = story.truth.length > 0;
  const rough = verdictShares(story, changes ? 100 : 300, SEED);
  const isFar = changes ? rough.named >= 95 : rough.falseChange <= 3;
  return isFar ? rough : verdictShares(story, 2000, SEED);
}

test.each(STORIES_OF_CHANGE)('a player who $name is told so at least 90 % of the time', story =>
  expect(sharesOf(story).named).toBeGreaterThanOrEqual(90),
);

test.each(STORIES_OF_NO_CHANGE)(
  'a player who $name is told of a change at most 5 % of the time',
  story => expect(sharesOf(story).falseChange).toBeLessThanOrEqual(5),
);

test.each(LEAN_STORIES.filter(story => story.name.startsWith('stays')))(
  'a note that $name is said to have moved at most 5 % of the time',
  story => expect(leanShares(story, 300, SEED).falseChange).toBeLessThanOrEqual(5),
);

test.each(STORIES_OF_FAINT_CHANGE)('a player who $name is seldom called steady', story =>
  expect(verdictShares(story, 300, SEED).steady).toBeLessThanOrEqual(10),
);
