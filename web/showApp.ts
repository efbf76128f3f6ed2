import {AppRegistry} from 'react-native';
import {createApp} from '../App';
import type {createAppStore} from '../store';
import {followBackButton} from './backButton';

export function showApp(store: ReturnType<typeof createAppStore>, rootTag: HTMLElement): void {
  followBackButton();
  AppRegistry.registerComponent('app', () => createApp(store));
  AppRegistry.runApplication('app', {rootTag});
}
