/** Keeps taps around a spot from the browser's own controls too: switches, pickers and fields. */
export function coverSpot(xDp: number, yDp: number, reachDp: number, forMs: number): void {
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 10000; cursor: pointer;
    left: ${xDp - reachDp}px; top: ${yDp - reachDp}px; padding: ${reachDp}px;
    -webkit-tap-highlight-color: transparent`;
  // The focus stays where the first tap put it.
  cover.onmousedown = event => event.preventDefault();
  document.body.append(cover);
  setTimeout(() => cover.remove(), forMs);
}
