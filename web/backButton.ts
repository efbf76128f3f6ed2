import {closeScreen, navigation} from '../screens/shell/routes';

/** Makes the browser's Back close a Summary, as a phone's does, instead of leaving the app. */
export function followBackButton(): void {
  navigation.addListener('state', ({data: {state}}) => {
    if (state?.index && !history.state?.covered) {
      history.pushState({covered: true}, '');
    }
  });
  addEventListener('popstate', closeScreen);
}
