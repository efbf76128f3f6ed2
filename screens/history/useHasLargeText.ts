import {useTextScale} from '../../theme';

/** From this text size on, what stands side by side on a phone no longer fits. */
const LARGE_TEXT_SCALE = 1.3;

export const useHasLargeText = (): boolean => useTextScale() >= LARGE_TEXT_SCALE;
