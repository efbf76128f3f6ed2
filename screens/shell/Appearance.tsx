import React, {useLayoutEffect, useMemo, type PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Appearance as SystemAppearance} from 'react-native';
import {ThemeProvider} from 'styled-components/native';
import {systemLanguageTags} from '../../device/systemLanguages';
import {WordsContext} from '../../format/useWords';
import {createWords} from '../../format/words';
import {i18n} from '../../locales';
import {resolveLanguage} from '../../locales/languages';
import {useAppSelector} from '../../store';
import {themes} from '../../theme';

/** Applies the theme, language and note names that Settings holds. */
export function Appearance({children}: PropsWithChildren) {
  const {theme, language: choice, noteNaming, spelling} = useAppSelector(({settings}) => settings);
  const language = resolveLanguage(choice, systemLanguageTags());
  const words = useMemo(
    () => createWords(language, {noteNaming, spelling}),
    [language, noteNaming, spelling],
  );

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  // The system's own pickers and dialogs follow the app's theme. A browser has no such switch.
  useLayoutEffect(() => SystemAppearance.setColorScheme?.(theme), [theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <WordsContext value={words}>
        <ThemeProvider theme={themes[theme]}>{children}</ThemeProvider>
      </WordsContext>
    </I18nextProvider>
  );
}
