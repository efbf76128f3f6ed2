import {STORIES, verdictShares} from '../../synth/progress';

// Each rate is measured on this many histories for each seed. `npm run bench -- verdict` takes more.
const HISTORIES = 120;
const SEEDS = [11, 12, 13];

function percentOf(story, kinds) {
  const shares = SEEDS.map(seed => verdictShares(story, HISTORIES, seed));
  return (
    shares.flatMap(share => kinds.map(kind => share[kind])).reduce((a, b) => a + b) / SEEDS.length
  );
}

test.each(STORIES.filter(story => story.truth !== 'unchanged'))(
  'a player who $name is told so at least 90 % of the time',
  story => expect(percentOf(story, [story.truth])).toBeGreaterThanOrEqual(90),
);

test.each(STORIES.filter(story => story.truth === 'unchanged'))(
  'a player who $name is told of a change at most 5 % of the time',
  story => expect(percentOf(story, ['improving', 'slipping'])).toBeLessThanOrEqual(5),
);
