import {AppRegistry} from 'react-native';
import {createApp} from '../App';
import {systemLanguageTags} from '../device/systemLanguages';
import {i18n} from '../locales';
import {resolveLanguage} from '../locales/languages';
import {createAppStore, openApp} from '../store';
import {followBackButton} from './backButton';
import {loadFonts} from './fonts';
import {becomeOnlyTab} from './onlyTab';

// The page's language picks the right forms of Han characters, and a screen reader's voice.
i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

const root = document.getElementById('root') as HTMLElement;
await becomeOnlyTab(() => {
  root.textContent = i18n.t('notices.otherTab', {
    lng: resolveLanguage('system', systemLanguageTags()),
  });
});

// Storage opens while the fonts load.
const store = createAppStore();
store.dispatch(openApp());
await loadFonts();

followBackButton();
AppRegistry.registerComponent('app', () => createApp(store));
AppRegistry.runApplication('app', {rootTag: root});
