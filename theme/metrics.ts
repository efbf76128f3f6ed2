import {useWindowDimensions} from 'react-native';
import {fontFamilyOf, TEXT_SCALE} from './typeface';

/** Each weight is a family of its own, so no style sets `font-weight`. */
export const FONTS = {
  light: fontFamilyOf('IntonationSans-Light'),
  regular: fontFamilyOf('IntonationSans-Regular'),
  medium: fontFamilyOf('IntonationSans-Medium'),
};

export const TOUCH_DP = 48;
export const GUTTER_DP = 16;

/** On a tablet, content stops at this width so that lines stay readable. */
export const COLUMN_DP = 720;

/** A font size that follows the user's text size on every platform. */
export const textDp = (usualDp: number, mostScale = Infinity): number =>
  usualDp * Math.min(TEXT_SCALE, mostScale);

/** How much larger than usual text is drawn, for layouts that must make room. */
export const useTextScale = (): number => useWindowDimensions().fontScale * TEXT_SCALE;
