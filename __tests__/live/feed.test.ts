import {createFeed} from '../../screens/live/direct/feed';

test('feeds share one frame, which shows their newest values', () => {
  const frames = [];
  global.requestAnimationFrame = onFrame => frames.push(onFrame);
  const [note, trace] = [createFeed(''), createFeed('')];
  const painted = [];
  [note, trace].forEach(feed => feed.subscribe(() => painted.push(feed.current())));

  note.show('A4');
  trace.show('line');
  note.show('B4');
  frames.shift()();
  expect(painted).toEqual(['B4', 'line']);
  expect(frames).toEqual([]);

  trace.show('longer line');
  frames.shift()();
  expect(painted.slice(2)).toEqual(['longer line']);
});
