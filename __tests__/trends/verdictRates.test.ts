import {verdictShares} from '../../synth/progress';
import {STORIES, STORIES_KEPT_ASIDE} from '../../synth/stories';

// `npm run bench -- verdict` takes more histories, on another seed.
const SEED = 11;
const sharesOf = story => verdictShares(story, story.needsNotes ? 60 : 360, SEED);

const ALL = [...STORIES, ...STORIES_KEPT_ASIDE];

test.each(ALL.filter(story => story.truth.length > 0))(
  'a player who $name is told so at least 90 % of the time',
  story => expect(sharesOf(story).named).toBeGreaterThanOrEqual(90),
);

test.each(ALL.filter(story => story.truth.length === 0))(
  'a player who $name is told of a change at most 5 % of the time',
  story => expect(sharesOf(story).falseChange).toBeLessThanOrEqual(5),
);
