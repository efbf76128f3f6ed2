import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

export function setKeepAwake(on: boolean): void {
  if (on) {
    activateKeepAwake();
  } else {
    deactivateKeepAwake();
  }
}
