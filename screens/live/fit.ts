// Text is fitted by arithmetic, since measuring it on a phone takes a render and a layout.
import {greatest, max, sum} from 'd3-array';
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

/** Android rounds a font's size up to whole pixels, and a fallback font may be wider than ours. */
const WIDTH_ALLOWANCE = 1.05;

/** The room that a text needs on any platform. */
export const widthEm = (text: string): number => WIDTH_ALLOWANCE * sum([...text], glyphEm);

/** A word, or a Chinese or Japanese character with the marks that may not begin a line. */
const UNBREAKABLE =
  /[\u3041-\u9fff][、。，：？）」〜ーっゃゅょッャュョァィゥェォ]*|[^ \u3041-\u9fff]+| /g;

function lineCount(words: string[], lineEm: number): number {
  let lines = 1;
  let usedEm = 0;
  for (const word of words) {
    const wordEm = widthEm(word);
    usedEm += wordEm;
    if (usedEm > Math.max(lineEm, wordEm) && word !== ' ') {
      lines += 1;
      usedEm = wordEm;
    }
  }
  return lines;
}

/** The largest type, up to `wantedDp`, in which the text fits on one line of a box. */
export const fitLine = (text: string, {width, height}: Size, wantedDp: number): number =>
  Math.max(1, Math.floor(Math.min(wantedDp, height / LINE_EM, width / widthEm(text))));

interface Paragraph {
  text: string;
  wantedDp: number;
  /** It stays this large while another paragraph can still shrink. */
  leastDp: number;
}

/** The largest type in which paragraphs fit a box together. They wrap, though never inside a word. */
export function fitParagraphs(paragraphs: readonly Paragraph[], {width, height}: Size): number[] {
  const fits = paragraphs.map(({text, wantedDp, leastDp}) => {
    const words = text.match(UNBREAKABLE) ?? [];
    const mostDp = Math.min(wantedDp, height / LINE_EM, width / (max(words, widthEm) ?? 0));
    return {words, wantedDp, leastDp, sizeDp: Math.max(1, Math.floor(mostDp))};
  });
  const heightDp = () =>
    sum(fits, ({words, sizeDp}) => lineCount(words, width / sizeDp) * LINE_EM * sizeDp);

  while (heightDp() > height) {
    const ample = fits.filter(fit => fit.sizeDp > fit.leastDp);
    const next =
      greatest(ample, fit => fit.sizeDp / fit.wantedDp) ??
      greatest(fits, fit => fit.sizeDp / fit.leastDp);
    if (!next || next.sizeDp === 1) {
      break;
    }
    next.sizeDp -= 1;
  }
  return fits.map(fit => fit.sizeDp);
}

export const fitParagraph = (text: string, room: Size, wantedDp: number): number =>
  fitParagraphs([{text, wantedDp, leastDp: 1}], room)[0];
