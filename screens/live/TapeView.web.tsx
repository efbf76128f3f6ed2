import React, {useLayoutEffect, useRef} from 'react';
import {useTheme} from 'styled-components/native';
import {INTONATIONS} from '../../practice/music/intonation';
import type {Theme} from '../../theme';
import type {Feed} from './direct/feed';
import {STROKE_DP, type Tape, type Tile} from './tape';

/** Keeps the picture of a tile, and adds to it only what the tile has gained. */
function createTilePicture({tileDp, overlapDp, heightDp}: Tape, theme: Theme, density: number) {
  const picture = new OffscreenCanvas(
    Math.ceil(density * (tileDp + 2 * overlapDp)),
    Math.ceil(density * heightDp),
  );
  const pen = picture.getContext('2d');
  let drawn: {tile: Tile} & Record<(typeof INTONATIONS)[number], number>;

  return (tile: Tile): OffscreenCanvas => {
    if (!pen) {
      return picture;
    }
    if (drawn?.tile !== tile) {
      drawn = {tile, flat: 0, inTune: 0, sharp: 0};
      pen.reset();
      pen.setTransform(density, 0, 0, density, density * overlapDp, 0);
      Object.assign(pen, {lineWidth: STROKE_DP, lineCap: 'round', lineJoin: 'round'});
    }
    for (const intonation of INTONATIONS) {
      const path = tile.paths[intonation];
      if (path.length > drawn[intonation]) {
        // The pen starts again from the last point that was drawn.
        const from = Math.max(0, path.lastIndexOf('L', drawn[intonation] - 1));
        pen.strokeStyle = theme[intonation];
        pen.stroke(new Path2D(`M${path.slice(from + 1)}`));
        drawn[intonation] = path.length;
      }
    }
    return picture;
  };
}

/** A canvas changes with no style, layout or paint, which moving elements would need in every frame. */
export function TapeView({feed}: {feed: Feed<Tape>}) {
  const theme = useTheme();
  const canvas = useRef<HTMLCanvasElement>(null);
  const {viewDp, heightDp} = feed.current();
  const density = window.devicePixelRatio;
  const [width, height] = [Math.ceil(density * viewDp), Math.ceil(density * heightDp)];

  useLayoutEffect(() => {
    const tape = feed.current();
    const pen = canvas.current?.getContext('2d');
    const pictures = tape.tiles.map(() => createTilePicture(tape, theme, density));
    function draw() {
      pen?.clearRect(0, 0, width, height);
      tape.tiles.forEach((tile, slot) =>
        pen?.drawImage(
          pictures[slot](tile),
          Math.round(density * (tape.leftOf(tile) - tape.overlapDp)),
          0,
        ),
      );
    }
    draw();
    return feed.subscribe(draw);
  }, [feed, theme, density, width, height]);

  const style = {position: 'absolute', width: viewDp, height: heightDp} as const;
  return <canvas ref={canvas} width={width} height={height} style={style} />;
}
