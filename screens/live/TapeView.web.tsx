import React, {useLayoutEffect, useRef} from 'react';
import {useTheme} from 'styled-components/native';
import type {Theme} from '../../theme';
import type {Feed} from './direct/feed';
import {STROKE_DP, type Segment, type Tape, type Tile} from './tape';

/** Each call slides the picture to the left by whole pixels, and adds only what the tape has gained. */
function createPainter(pen: CanvasRenderingContext2D, tape: Tape, theme: Theme, density: number) {
  const drawnCounts = new WeakMap<Tile, number>();
  const leftPxOf = (tile: Tile) => Math.round(density * tape.leftOf(tile));
  const [landmark] = tape.tiles;
  let landmarkPx = leftPxOf(landmark);
  pen.reset();
  Object.assign(pen, {lineWidth: STROKE_DP, lineCap: 'round'});

  function drawSegment(segment: Segment, index: number, segments: Segment[]) {
    pen.moveTo(segment.fromX, segment.fromY);
    pen.lineTo(segment.toX, segment.toY);
    if (segments[index + 1]?.intonation !== segment.intonation) {
      pen.strokeStyle = theme[segment.intonation];
      pen.stroke();
      pen.beginPath();
    }
  }

  return () => {
    pen.resetTransform();
    pen.globalCompositeOperation = 'copy';
    pen.drawImage(pen.canvas, leftPxOf(landmark) - landmarkPx, 0);
    pen.globalCompositeOperation = 'source-over';
    landmarkPx = leftPxOf(landmark);

    for (const tile of tape.tiles) {
      const drawnCount = drawnCounts.get(tile) ?? 0;
      if (tile.segments.length > drawnCount) {
        pen.setTransform(density, 0, 0, density, leftPxOf(tile), 0);
        tile.segments.slice(drawnCount).forEach(drawSegment);
        drawnCounts.set(tile, tile.segments.length);
      }
    }
  };
}

/** A canvas changes with no style, layout or paint, which moving elements would need each time. */
export function TapeView({feed}: {feed: Feed<Tape>}) {
  const theme = useTheme();
  const canvas = useRef<HTMLCanvasElement>(null);
  const {viewDp, heightDp} = feed.current();
  const density = window.devicePixelRatio;
  const [width, height] = [Math.ceil(density * viewDp), Math.ceil(density * heightDp)];

  useLayoutEffect(() => {
    // Its picture then goes straight to the screen, without a commit of the page's layers.
    const pen = canvas.current?.getContext('2d', {desynchronized: true});
    if (pen) {
      const paint = createPainter(pen, feed.current(), theme, density);
      paint();
      return feed.subscribe(paint);
    }
  }, [feed, theme, density]);

  const style = {position: 'absolute', width: viewDp, height: heightDp} as const;
  // A canvas with no area can't be copied.
  return height > 0 && <canvas ref={canvas} width={width} height={height} style={style} />;
}
