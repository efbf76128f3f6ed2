import {themes} from '../../theme/colours';

// WCAG 2.2, "relative luminance" and "contrast ratio".
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(themes))('the %s theme', (_, theme) => {
  test.each(['text', 'detail', 'accent', 'danger', 'inTune', 'sharp', 'flat'])(
    '%s can be read',
    tone => {
      for (const ground of [theme.page, theme.panel, theme.onColour]) {
        expect(contrast(theme[tone], ground)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test.each(['text', 'detail', 'inTune', 'sharp', 'flat'])('%s can be read on the glow', tone => {
    for (const ground of [theme.sharpGlow, theme.flatGlow]) {
      expect(contrast(theme[tone], ground)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
