/** A phone's dialogs are windows of their own, which no view can cover. */
export function coverSpot(_xDp: number, _yDp: number, _reachDp: number, _forMs: number): void {}
