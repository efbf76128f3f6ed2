/** Without a fallback, a browser sets CJK in its serif font. */
export const fontFamilyOf = (bundledFont: string): string =>
  `${bundledFont}, system-ui, sans-serif`;

const USUAL_ROOT_FONT_PX = 16;

/** The browser's font size setting, which sizes in pixels would otherwise ignore. */
export const TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_FONT_PX;
