/** Phones fall back to the system's font for CJK by themselves. */
export const fontFamilyOf = (bundledFont: string): string => bundledFont;

/** Phones apply the user's text size themselves. */
export const TEXT_SCALE: number = 1;
