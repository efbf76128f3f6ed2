import {sort} from 'd3-array';
import {useEffect} from 'react';

/**
 * Tab follows the order of the page, and a list that reuses its cells leaves them in any order. So
 * just before Tab acts, the cells that hold these lines are put in the order in which they are seen.
 */
export function useTabOrder(lineTestID: string): void {
  useEffect(() => {
    function sortCells({key}: KeyboardEvent) {
      if (key !== 'Tab') {
        return;
      }
      const lines = document.querySelectorAll(`[data-testid="${lineTestID}"]`);
      const cells = sort(
        [...lines].flatMap(line => line.parentElement ?? []),
        cell => cell.offsetTop,
      );
      // Moving a cell would take the focus from it, so the others move round it.
      const focused = cells.findIndex(cell => cell.contains(document.activeElement));
      const at = Math.max(0, focused);
      cells[at]?.before(...cells.slice(0, at));
      cells[at]?.after(...cells.slice(at + 1));
    }
    document.addEventListener('keydown', sortCells, true);
    return () => document.removeEventListener('keydown', sortCells, true);
  }, [lineTestID]);
}
