import {verdictShares} from '../../synth/progress';
import {createRandom} from '../../synth/random';
import {STORIES, STORIES_KEPT_ASIDE} from '../../synth/stories';

// `npm run bench -- verdict` takes more histories, on another seed.
const SEED = 11;

/** Short histories lie nearest the targets and are quickest, so they are told most often. */
function sharesOf(story) {
  const {length} = story.plans(createRandom(SEED));
  return verdictShares(
    story,
    story.needsNotes ? 40 : length <= 20 ? 600 : length < 100 ? 120 : 30,
    SEED,
  );
}

const ALL = [...STORIES, ...STORIES_KEPT_ASIDE];

test.each(ALL.filter(story => story.truth.length > 0))(
  'a player who $name is told so at least 90 % of the time',
  story => expect(sharesOf(story).named).toBeGreaterThanOrEqual(90),
);

test.each(ALL.filter(story => story.truth.length === 0))(
  'a player who $name is told of a change at most 5 % of the time',
  story => expect(sharesOf(story).falseChange).toBeLessThanOrEqual(5),
);
