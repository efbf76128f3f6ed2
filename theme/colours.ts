/** Every text colour keeps a contrast of 4.5 on `page` and on `panel`. */
export interface Theme {
  dark: boolean;
  page: string;
  panel: string;
  /** Rules, grid lines and tracks. Not for text. */
  line: string;
  text: string;
  /** Secondary text, and the "no pitch" state. */
  detail: string;
  accent: string;
  /** Text on a ground of `accent`, `inTune`, `sharp` or `flat`. */
  onColour: string;
  danger: string;
  inTune: string;
  sharp: string;
  flat: string;
  /** The shaded in-tune band. */
  band: string;
  /** Live's glow at its brightest. Text lies on it. */
  sharpGlow: string;
  flatGlow: string;
  /** Dims the screen behind a dialog. */
  scrim: string;
}

export const themes: Record<'dark' | 'light', Theme> = {
  dark: {
    dark: true,
    page: '#000000',
    panel: '#222222',
    line: '#3d3d3d',
    text: '#ffffff',
    detail: '#a0a0a0',
    accent: '#5f9ea0',
    onColour: '#000000',
    danger: '#f26161',
    inTune: '#3ecf6e',
    sharp: '#ffb020',
    flat: '#58a6ff',
    band: '#3ecf6e38',
    sharpGlow: '#4a3000',
    flatGlow: '#0c3569',
    scrim: '#000000b3',
  },
  light: {
    dark: false,
    page: '#ffffff',
    panel: '#dddddd',
    line: '#c2c2c2',
    text: '#000000',
    detail: '#555555',
    accent: '#2a6668',
    onColour: '#ffffff',
    danger: '#9b1111',
    inTune: '#0a6b2d',
    sharp: '#8a4b00',
    flat: '#0b57b8',
    band: '#12a04440',
    sharpGlow: '#ffd27f',
    flatGlow: '#badaff',
    scrim: '#00000080',
  },
};
