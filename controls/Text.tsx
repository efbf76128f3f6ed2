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
export const Heading = textOf(FONTS.medium, 24);
export const Body = textOf(FONTS.light, 20);
export const Strong = textOf(FONTS.medium, 20);
/** For several labels that must share a row. */
export const Compact = textOf(FONTS.medium, 17);
export const Detail = textOf(FONTS.regular, 16, 'detail');

/** The header has one row to fit in, so its text grows only this far with the user's text size. */
const HEADER_MOST_SCALE = 1.2;

const inHeader = (Text: typeof Large, sizeDp: number) => styled(Text).attrs({
  maxFontSizeMultiplier: HEADER_MOST_SCALE,
})`
  font-size: ${textDp(sizeDp, HEADER_MOST_SCALE)}px;
`;

export const Title = inHeader(Large, 30);
export const HeaderLarge = inHeader(Large, 24);
export const HeaderStrong = inHeader(Strong, 17);
export const HeaderDetail = inHeader(Detail, 14);

/** Running text, with the leading that paragraphs need. */
export const Prose = styled(textOf(FONTS.light, 20))`
  line-height: ${textDp(27)}px;
`;
