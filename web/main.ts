import {AppRegistry} from 'react-native';
import {App} from '../App';
import {i18n} from '../locales';
import {loadFonts} from './fonts';

// The page's language picks the right forms of Han characters, and a screen reader's voice.
i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

const address = new URLSearchParams(location.search);
if (address.has('history')) {
  const {fillWithSimulatedHistory} = await import('./simulatedHistory');
  await fillWithSimulatedHistory(address);
}
await loadFonts();

AppRegistry.registerComponent('app', () => App);
AppRegistry.runApplication('app', {rootTag: document.getElementById('root')});
