import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import light from '../assets/fonts/IntonationSans-Light.ttf?url';
import medium from '../assets/fonts/IntonationSans-Medium.ttf?url';
import regular from '../assets/fonts/IntonationSans-Regular.ttf?url';

const FILES = {
  'IntonationSans-Light': light,
  'IntonationSans-Regular': regular,
  'IntonationSans-Medium': medium,
  MaterialDesignIcons: icons,
};

export async function loadFonts(): Promise<void> {
  const faces = Object.entries(FILES).map(([family, url]) => new FontFace(family, `url(${url})`));
  faces.forEach(face => document.fonts.add(face));
  await Promise.allSettled(faces.map(face => face.load()));
}
