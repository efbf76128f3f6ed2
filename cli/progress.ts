import type {OnProgress} from './sound/readSound';
import {words} from './words';

const REDRAW_MS = 200;

/** One line on a terminal that says how far a file has got. A pipe or a log gets nothing. */
export function createProgressLine(terminal = process.stderr) {
  let drawnAtMs = performance.now();

  function draw(text: string) {
    if (terminal.isTTY) {
      terminal.cursorTo(0);
      terminal.write(text);
      terminal.clearLine(1);
    }
  }

  const show: OnProgress = (readMs, lengthMs) => {
    if (performance.now() - drawnAtMs >= REDRAW_MS) {
      drawnAtMs = performance.now();
      const whole = lengthMs !== null && readMs <= lengthMs ? ` of ${words.clock(lengthMs)}` : '';
      draw(`Analysing: ${words.clock(readMs)}${whole}`);
    }
  };
  return {show, clear: () => draw('')};
}
