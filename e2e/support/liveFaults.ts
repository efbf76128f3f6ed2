import type {Page} from '@playwright/test';

/** Waits until Live has been laid out for this size, then lists whatever doesn't fit, and where its parts are. */
export async function inspectLive(page: Page, width: number, height: number) {
  await page.setViewportSize({width, height});
  return page.evaluate(
    async size => {
      const LEAST_TEXT_PX = 10;
      const part = (name: string) => document.querySelector(`[data-testid="live-${name}"]`);
      const frame = () => new Promise(resolve => requestAnimationFrame(resolve));
      const boxOf = (element: Element) => element.getBoundingClientRect();

      // The last button ends just inside the bottom right corner.
      const isLaidOut = () => {
        const {right, bottom} = boxOf([...part('page').querySelectorAll('button')].at(-1));
        return [size.width - right, size.height - bottom].every(gap => gap >= 0 && gap < 20);
      };
      for (let frames = 0; frames < 300 && !isLaidOut(); frames++) {
        await frame();
      }
      const faults = isLaidOut() ? [] : ['the buttons are not in their corner'];

      const screen = part('page').closest('[role="main"]');
      const texts = [];
      const walker = document.createTreeWalker(screen, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const {textContent: text, parentElement: element} = walker.currentNode;
        // Word by word, since a space may hang over the end of a line.
        const words = element.closest('[aria-hidden="true"]') ? [] : text.matchAll(/[^ ]+/g);
        for (const {0: word, index} of words) {
          const range = document.createRange();
          range.setStart(walker.currentNode, index);
          range.setEnd(walker.currentNode, index + word.length);
          const sizePx = parseFloat(getComputedStyle(element).fontSize);
          // A line's box has empty room above and below its letters.
          const {left, right, top, bottom} = range.getBoundingClientRect();
          const ink = {left, right, top: top + 0.27 * sizePx, bottom: bottom - 0.25 * sizePx};
          const room = boxOf(
            element.style.position === 'absolute' ? element : element.parentElement,
          );
          texts.push({text, element, sizePx, ink, room});
        }
      }

      const holds = (outer, inner) =>
        inner.left > outer.left - 1 &&
        inner.right < outer.right + 1 &&
        inner.top > outer.top - 1 &&
        inner.bottom < outer.bottom + 1;
      const meet = (a, b) =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
      const window = {left: 0, top: 0, right: size.width, bottom: size.height};

      texts.forEach(({text, element, sizePx, ink, room}, index) => {
        if (!holds(room, ink) || !holds(window, ink)) {
          faults.push(`"${text}" is cut or spills`);
        }
        if (sizePx < LEAST_TEXT_PX) {
          faults.push(`"${text}" is only ${sizePx} px`);
        }
        for (const other of texts
          .slice(index + 1)
          .filter(each => each.element !== element && meet(ink, each.ink))) {
          faults.push(`"${text}" meets "${other.text}"`);
        }
      });
      for (const button of screen.querySelectorAll('button')) {
        const box = boxOf(button);
        if (Math.min(box.width, box.height) < 47.5 || !holds(window, box)) {
          faults.push(`the button "${button.ariaLabel}" is too small or cut`);
        }
      }
      for (const element of screen.querySelectorAll('div')) {
        if (/auto|scroll/.test(getComputedStyle(element).overflow)) {
          faults.push('something can scroll');
        }
      }

      const fixed = ['note', 'cents', 'hint', 'recent', 'trace', 'time', 'count', 'accuracy'];
      const places = [...fixed.map(part), part('needle').parentElement].map(
        element => element && JSON.stringify(boxOf(element)),
      );
      return {faults: [...new Set(faults)], places};
    },
    {width, height},
  );
}
