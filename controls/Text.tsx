import styled from 'styled-components/native';
import {FONTS, textDp, type Theme} from '../theme';

export type Tone = keyof Pick<
  Theme,
  'text' | 'detail' | 'accent' | 'onColour' | 'danger' | 'inTune' | 'sharp' | 'flat'
>;

const textOf = (font: string, sizeDp: number, usualTone: Tone = 'text') => styled.Text.attrs({
  lineBreakStrategyIOS: 'hangul-word',
})<{
  $tone?: Tone;
  $centred?: boolean;
}>`
  font-family: '${font}';
  font-size: ${textDp(sizeDp)}px;
  color: ${({theme, $tone = usualTone}) => theme[$tone]};
  text-align: ${({$centred}) => ($centred ? 'center' : 'left')};
  flex-shrink: 1;
  min-width: 0;
  max-width: 100%;
`;

export const Large = textOf(FONTS.regular, 24);
export const Body = textOf(FONTS.light, 20);
export const Strong = textOf(FONTS.medium, 20);
/** For several labels that must share a row. */
export const Compact = textOf(FONTS.medium, 17);
export const Detail = textOf(FONTS.regular, 16, 'detail');

/** Text that grows only this far with the user's text size. */
const growingTo = (mostScale: number, Text: typeof Large, sizeDp: number) => styled(Text).attrs({
  maxFontSizeMultiplier: mostScale,
})`
  font-size: ${textDp(sizeDp, mostScale)}px;
`;

/** Any larger, and a long word would break on a small phone. */
export const Heading = growingTo(1.7, Strong, 24);

/** The header has one row to fit in, and a toast must leave Live's counters in view. */
const HEADER_MOST_SCALE = 1.2;

export const Title = growingTo(1, Large, 30);
export const HeaderStrong = growingTo(HEADER_MOST_SCALE, Strong, 17);
export const HeaderDetail = growingTo(HEADER_MOST_SCALE, Detail, 14);
export const ToastText = growingTo(HEADER_MOST_SCALE, Body, 20);

/** Running text, with the leading that paragraphs need. */
export const Prose = styled(textOf(FONTS.light, 20))`
  line-height: ${textDp(27)}px;
`;
