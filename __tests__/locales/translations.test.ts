import {createWords} from '../../format/words';
import {i18n} from '../../locales';
import {newSession} from '../../practice/sessions/session';
import {DEFAULT_SETTINGS, LANGUAGES} from '../../practice/sessions/settings';
import {flatten, PLURAL_ENDING} from '../support/localeKeys';

const stringsOf = language =>
  Object.fromEntries(flatten(i18n.getResourceBundle(language, 'translation')));
const placeholdersIn = text => [...new Set(text.match(/{{.*?}}/g))].sort();

const english = stringsOf('en');
const englishFor = key => english[key.replace(PLURAL_ENDING, '_other')];

describe.each(LANGUAGES)('%s', language => {
  const strings = stringsOf(language);

  test('has every key and every plural form, and no others', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const keys = Object.keys(english).flatMap(key =>
      PLURAL_ENDING.test(key) ? forms.map(form => key.replace(PLURAL_ENDING, `_${form}`)) : [key],
    );
    expect(Object.keys(strings).sort()).toEqual([...new Set(keys)].sort());
  });

  test('has the same placeholders as English, and no empty text', () => {
    const faulty = Object.entries(strings).filter(
      ([key, text]) =>
        !text.trim() || String(placeholdersIn(text)) !== String(placeholdersIn(englishFor(key))),
    );
    expect(faulty).toEqual([]);
  });

  test('leaves no English sentence', () => {
    const sentences = Object.entries(strings).filter(([, text]) =>
      /[a-z]{3} [a-z]{2,} [a-z]{3}/.test(text),
    );
    expect(
      language === 'en' ? [] : sentences.filter(([key, text]) => text === englishFor(key)),
    ).toEqual([]);
  });

  test('has date patterns that date-fns can use', () => {
    const {day, moment} = createWords(language, DEFAULT_SETTINGS);
    const evening = newSession('', new Date(2026, 10, 23, 18, 5), DEFAULT_SETTINGS);
    expect(moment(evening, true)).toMatch(/^(?=.*2026)(?=.*23)(?=.*(18|6):05)/);
    expect(moment(evening, false)).toMatch(/^(?!.*2026)(?=.*23)(?=.*(18|6):05)/);
    expect(day(20_780, true)).toMatch(/^(?=.*2026)(?=.*23)/);
    expect(day(20_780, false)).toMatch(/^(?!.*2026)(?=.*23)/);
  });
});

test('Russian counts take their three forms', () => {
  const {t} = createWords('ru', DEFAULT_SETTINGS);
  expect([1, 2, 5, 21].map(count => t('live.notes', {count}))).toEqual([
    'нота',
    'ноты',
    'нот',
    'нота',
  ]);
});
