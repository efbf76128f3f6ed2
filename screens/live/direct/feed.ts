import mitt from 'mitt';
import {useLayoutEffect} from 'react';
import {shallowEqual} from 'react-redux';

/** A value that changes too often for React to render it. */
export interface Feed<Value> {
  current(): Value;
  subscribe(onChange: () => void): () => void;
}

/** The feeds that have changed share one frame. */
const due = new Set<() => void>();
let isFrameAsked = false;

function runFrame() {
  try {
    due.forEach(tellViews => {
      due.delete(tellViews);
      tellViews();
    });
  } finally {
    isFrameAsked = false;
  }
}

/** Views hear of the newest value at most once a frame, so a late thread skips to the present. */
export function createFeed<Value>(value: Value) {
  const views = mitt<{change: void}>();
  const tellViews = () => views.emit('change');
  return {
    current: () => value,
    subscribe(onChange: () => void) {
      views.on('change', onChange);
      return () => views.off('change', onChange);
    },
    show(next: Value) {
      value = next;
      due.add(tellViews);
      if (!isFrameAsked) {
        isFrameAsked = true;
        requestAnimationFrame(runFrame);
      }
    },
  };
}

/** How a view looks for each value of a feed. */
export interface Following<Value, Look> {
  feed: Feed<Value>;
  look: (value: Value) => Look;
}

/** Paints the view at once, and again whenever its look has changed. */
export function usePainter<Value, Look>(
  {feed, look}: Following<Value, Look>,
  paint: (look: Look) => void,
): void {
  useLayoutEffect(() => {
    let painted: Look | undefined;
    function follow() {
      const next = look(feed.current());
      if (!shallowEqual(next, painted)) {
        painted = next;
        paint(next);
      }
    }
    follow();
    return feed.subscribe(follow);
  }, [feed, look, paint]);
}
