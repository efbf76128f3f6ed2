import {AppRegistry} from 'react-native';
import {createApp} from './App';
import {name} from './app.json';
import {startCrashReports} from './device/crashReports';

startCrashReports();
const App = createApp();
AppRegistry.registerComponent(name, () => App);
