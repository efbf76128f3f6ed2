// Text is fitted by arithmetic, since measuring it on a phone takes a render and a layout.
import {sum} from 'd3-array';
import type {Size} from './box';

export const LINE_EM = 1.22;

/** The bundled font's advances in ems: the widest of its three weights, rounded up. */
const GLYPHS_BY_WIDTH: [number, string][] = [
  [0.3, ' \u00a0\u202fIijl’'],
  [0.35, "!',.:;t·¡"],
  [0.4, '()/fr'],
  [0.5, '-–гт♯♭ºª'],
  [0.55, '?sз¿'],
  [0.6, 'FJLacekvxyzГабвеклнпсухчьэя¢'],
  [0.65, '+−0123456789EPRSZbdghnopquБЕЗРЯдиорцß«»'],
  [0.7, '=BKTYВКТУЬъ±'],
  [0.75, 'ACDGHUVXАНПСХЦЧЭф'],
  [0.8, 'NOQИЛОмы'],
  [0.9, 'mwДФЪЫжшщю'],
  [1.05, 'WЮœ'],
];
const WIDTHS_EM = new Map(
  GLYPHS_BY_WIDTH.flatMap(([em, glyphs]) => [...glyphs].map(glyph => [glyph, em] as const)),
);

/** Also the width of every Chinese, Japanese and Korean character. */
const OTHER_GLYPH_EM = 1;

/** An accented letter is as wide as its base. */
const glyphEm = (glyph: string) =>
  WIDTHS_EM.get(glyph) ?? WIDTHS_EM.get(glyph.normalize('NFD')[0]) ?? OTHER_GLYPH_EM;

/** Never less than the true width. */
export const widthEm = (text: string): number => sum([...text], glyphEm);

/** A word, or a Chinese or Japanese character with the marks that may not begin a line. */
const UNBREAKABLE =
  /[\u3041-\u9fff][、。，：？）」〜ーっゃゅょッャュョァィゥェォ]*|[^ \u3041-\u9fff]+| /g;

function lineCount(words: string[], lineEm: number): number {
  let lines = 1;
  let usedEm = 0;
  for (const word of words) {
    const wordEm = widthEm(word);
    if (wordEm > lineEm) {
      return Infinity;
    }
    usedEm += wordEm;
    if (usedEm > lineEm && word !== ' ') {
      lines += 1;
      usedEm = wordEm;
    }
  }
  return lines;
}

/** The largest type, up to `wantedDp`, in which the text fits on one line of a box. */
export const fitLine = (text: string, {width, height}: Size, wantedDp: number): number =>
  Math.max(1, Math.floor(Math.min(wantedDp, height / LINE_EM, width / widthEm(text))));

/** The same for text that may wrap, though never inside a word. */
export function fitParagraph(text: string, {width, height}: Size, wantedDp: number): number {
  const words = text.match(UNBREAKABLE) ?? [];
  let sizeDp = Math.floor(Math.min(wantedDp, height / LINE_EM));
  while (sizeDp > 1 && lineCount(words, width / sizeDp) * LINE_EM * sizeDp > height) {
    sizeDp -= 1;
  }
  return Math.max(1, sizeDp);
}
