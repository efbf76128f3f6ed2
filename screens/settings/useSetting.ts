import type {Settings} from '../../practice/sessions/settings';
import {changeSettings, useAppDispatch, useAppSelector} from '../../store';

/** One setting, as the props of the control that changes it. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const dispatch = useAppDispatch();
  return {
    value: useAppSelector(({settings}) => settings[name]),
    onChange: (value: Settings[Name]) => {
      dispatch(changeSettings({[name]: value}));
    },
  };
}
