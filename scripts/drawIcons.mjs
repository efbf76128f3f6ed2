// Draws every launcher icon from assets/logo.svg. Run from the project's root.
import sharp from 'sharp';

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** The logo, taking `logoShare` of the side, over a ground given as SVG in a unit square. */
async function icon(sidePx, logoShare, ground = '') {
  const logo = await sharp('assets/logo.svg', {density: 1200})
    .resize(2 * Math.round((sidePx * logoShare) / 2))
    .toBuffer();
  const canvas = `<svg width="${sidePx}" height="${sidePx}" viewBox="0 0 1 1">${ground}</svg>`;
  return sharp(Buffer.from(canvas)).composite([{input: logo}]);
}

for (const [name, scale] of Object.entries(ANDROID_DENSITIES)) {
  const icons = {
    // Every launcher's mask leaves the middle 66 of an adaptive icon's 108 dp.
    ic_launcher_foreground: await icon(108 * scale, 60 / 108),
    ic_launcher: await icon(
      48 * scale,
      0.8,
      '<rect x=".04" y=".04" width=".92" height=".92" rx=".16"/>',
    ),
    ic_launcher_round: await icon(48 * scale, 0.76, '<circle cx=".5" cy=".5" r=".48"/>'),
  };
  for (const [file, image] of Object.entries(icons)) {
    await image.toFile(`android/app/src/main/res/mipmap-${name}/${file}.png`);
  }
}

// The App Store refuses an icon with an alpha channel.
const iosIcon = await icon(1024, 0.86, '<rect width="1" height="1"/>');
await iosIcon
  .removeAlpha()
  .toFile('ios/ViolinIntonation/Images.xcassets/AppIcon.appiconset/icon.png');
