import React, {useLayoutEffect, useRef} from 'react';
import {useTheme} from 'styled-components/native';
import {INTONATIONS} from '../../practice/music/intonation';
import {FONTS, type Theme} from '../../theme';
import type {Feed} from './direct/feed';
import {NAME_BOX_EM, STROKE_DP, type Tape, type Tile} from './tape';

/** Without a GPU, a canvas drawn in every frame is a third of all that Live costs. */
const DRAW_EVERY_MS = 40;

/** Keeps the picture of a tile, and adds to it only what the tile has gained. */
function createTilePicture(
  {tileDp, overlapDp, heightDp, nameDp}: Tape,
  theme: Theme,
  density: number,
) {
  const picture = new OffscreenCanvas(
    Math.ceil(density * (overlapDp + tileDp + NAME_BOX_EM * nameDp)),
    Math.ceil(density * heightDp),
  );
  const pen = picture.getContext('2d');
  let drawn: {tile: Tile; names: number} & Record<(typeof INTONATIONS)[number], number>;

  return (tile: Tile): OffscreenCanvas => {
    if (!pen) {
      return picture;
    }
    if (drawn?.tile !== tile) {
      drawn = {tile, names: 0, flat: 0, inTune: 0, sharp: 0};
      pen.reset();
      pen.setTransform(density, 0, 0, density, density * overlapDp, 0);
      Object.assign(pen, {lineWidth: STROKE_DP, lineCap: 'round', lineJoin: 'round'});
      Object.assign(pen, {font: `${nameDp}px ${FONTS.regular}`, fillStyle: theme.detail});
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
    for (; drawn.names < tile.names.length; drawn.names++) {
      const {text, leftDp} = tile.names[drawn.names];
      pen.fillText(text, leftDp, nameDp);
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
    let drawnMs = -Infinity;
    function draw() {
      if (tape.playedMs() - drawnMs < DRAW_EVERY_MS) {
        return;
      }
      drawnMs = tape.playedMs();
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
