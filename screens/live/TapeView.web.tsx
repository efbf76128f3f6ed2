import React, {useLayoutEffect, useRef} from 'react';
import {useTheme} from 'styled-components/native';
import {INTONATIONS} from '../../practice/music/intonation';
import type {Theme} from '../../theme';
import type {Feed} from './direct/feed';
import {STROKE_DP, type Tape, type Tile} from './tape';

/** Each call slides the picture to the left by whole pixels, and adds only what the tape has gained. */
function createPainter(pen: CanvasRenderingContext2D, tape: Tape, theme: Theme, density: number) {
  const drawn = new WeakMap<Tile, Tile['paths']>();
  const leftPxOf = (tile: Tile) => Math.round(density * tape.leftOf(tile));
  const [landmark] = tape.tiles;
  let landmarkPx = leftPxOf(landmark);
  pen.reset();
  Object.assign(pen, {lineWidth: STROKE_DP, lineCap: 'round', lineJoin: 'round'});

  return () => {
    pen.resetTransform();
    pen.globalCompositeOperation = 'copy';
    pen.drawImage(pen.canvas, leftPxOf(landmark) - landmarkPx, 0);
    pen.globalCompositeOperation = 'source-over';
    landmarkPx = leftPxOf(landmark);

    for (const tile of tape.tiles) {
      for (const intonation of INTONATIONS) {
        const path = tile.paths[intonation];
        const drawnLength = drawn.get(tile)?.[intonation].length ?? 0;
        if (path.length > drawnLength) {
          // The pen starts again from the last point that was drawn.
          const from = Math.max(0, path.lastIndexOf('L', drawnLength - 1));
          pen.setTransform(density, 0, 0, density, leftPxOf(tile), 0);
          pen.strokeStyle = theme[intonation];
          pen.stroke(new Path2D(`M${path.slice(from + 1)}`));
        }
      }
      drawn.set(tile, {...tile.paths});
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
    const pen = canvas.current?.getContext('2d');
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
