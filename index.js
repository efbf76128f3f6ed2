import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {startCrashReports} from './device/crashReports';

startCrashReports();
AppRegistry.registerComponent(name, () => App);
