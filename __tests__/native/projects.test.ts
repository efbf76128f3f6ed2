import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {LANGUAGES} from '../../practice/sessions/settings';
import {FONTS} from '../../theme';

// No compiler here would notice a language or a font that the native projects lack.

const read = (path: string) => readFileSync(path, 'utf8');
const infoPlist = read('ios/ViolinIntonation/Info.plist');
const xcodeProject = read('ios/ViolinIntonation.xcodeproj/project.pbxproj');
const manifest = read('android/app/src/main/AndroidManifest.xml');

test.each(LANGUAGES)('%s is declared on both platforms, with its microphone prompt', language => {
  const strings = `ViolinIntonation/${language}.lproj/InfoPlist.strings`;
  expect(read(`ios/${strings}`)).toMatch(/^"NSMicrophoneUsageDescription" = "[^"]{20,}";\n$/);
  expect(xcodeProject).toContain(strings);
  expect(infoPlist).toContain(`<string>${language}</string>`);
  expect(read('android/app/src/main/res/xml/locale_config.xml')).toContain(`"${language}"`);
});

test.each(Object.values(FONTS))('the font %s is bundled', family => {
  expect(readdirSync('assets/fonts')).toContain(`${family}.ttf`);
  expect(infoPlist).toContain(`<string>${family}.ttf</string>`);
  expect(xcodeProject).toContain(`${family}.ttf in Resources */,`);
});

test('the icon font, which its library copies into both builds, is named to iOS', () => {
  const [font] = readdirSync('node_modules/@react-native-vector-icons/material-design-icons/fonts');
  expect(infoPlist).toContain(`<string>${font}</string>`);
});

test('the view controller sets the status bar, as react-native-screens expects', () => {
  expect(infoPlist).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s+<true/);
});

test('every file that the Xcode project names exists', () => {
  const paths = [...xcodeProject.matchAll(/path = "?((?:ViolinIntonation|\.\.)\/[^";]+)/g)];
  expect(paths.length).toBeGreaterThan(LANGUAGES.length);
  expect(paths.map(([, path]) => path).filter(path => !existsSync(`ios/${path}`))).toEqual([]);
});

test('iOS has the scene life cycle, without which it does not launch', () => {
  const [, delegate] = infoPlist.match(/UISceneDelegateClassName<\/key>\s+<string>.+\.(\w+)</);
  expect(read('ios/ViolinIntonation/AppDelegate.swift')).toContain(
    `class ${delegate}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('the microphone is all that the player is asked for, and Android makes no backup', () => {
  expect(infoPlist.match(/\w+UsageDescription/g)).toEqual(['NSMicrophoneUsageDescription']);
  expect(read('ios/Podfile')).toContain("setup_permissions(['Microphone'])");
  expect(manifest.match(/(?<=permission\.)\w+(?=" \/>)/g)).toEqual(['RECORD_AUDIO', 'INTERNET']);
  expect(manifest).toContain('android:allowBackup="false"');
});
