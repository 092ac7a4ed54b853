import { createInstance } from 'i18next';

import { LANGUAGE_NAMES } from '../constants/languages';
import { formatMonth, formatShortMonth } from '../features/Activity/months';
import { formatDate, formatWeekdayDate } from '../utils/dates';
import { en } from './en';
import { i18n } from './i18n';

const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

/** Returns `[key, text]` pairs, with keys such as 'passes.home.credit'. */
function flattenTexts(node, path = []) {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([name, child]) => flattenTexts(child, [...path, name]));
}

const listTexts = (language) => flattenTexts(i18n.getDataByLanguage(language));
const listKeys = (language) => listTexts(language).map(([key]) => key);

function listPlaceholders(language) {
  return listTexts(language).flatMap(([key, text]) =>
    (text.match(/{{.*?}}/g) ?? []).map((placeholder) => `${key} ${placeholder}`),
  );
}

afterEach(() => i18n.changeLanguage('en'));

describe.each(TRANSLATED_LANGUAGES)('%s', (language) => {
  test('has the same keys as English', () => {
    expect(listKeys(language).sort()).toEqual(listKeys('en').sort());
  });

  test('has the same placeholders as English', () => {
    expect(listPlaceholders(language).sort()).toEqual(listPlaceholders('en').sort());
  });

  test('has no empty text', () => {
    expect(listTexts(language).filter(([, text]) => !text.trim())).toEqual([]);
  });
});

test('each plural key has both forms', () => {
  const listStems = (suffix) =>
    listKeys('en')
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length));

  expect(listStems('_one')).toEqual(listStems('_other'));
});

test('no error code has a text in two namespaces', () => {
  const codes = Object.values(en).flatMap((namespace) => Object.keys(namespace.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeEach(() => delete Intl.PluralRules);
  afterEach(() => Object.assign(Intl, { PluralRules }));

  test.each([
    ['en', ['1 gift', '2 gifts']],
    ['sn', ['Chipo 1', 'Zvipo 2']],
    ['nd', ['Isipho esi-\u20601', 'Izipho ezi-\u20602']],
  ])('%s selects the singular and the plural', async (language, expectedTexts) => {
    const t = await createInstance().init({ ...i18n.options, lng: language });

    expect([1, 2].map((count) => t('fleets:kinds.gift.count', { count }))).toEqual(expectedTexts);
  });
});

test.each([
  ['en', ['8 Jan 2027', 'Fri 8 Jan', 'December 2026', 'Dec']],
  ['sn', ['8 Ndi 2027', 'Chs 8 Ndi', 'Zvita 2026', 'Zvi']],
  ['nd', ['8 Zib 2027', 'Sih 8 Zib', 'Mpalakazi 2026', 'Mpal']],
])('month and weekday names follow the language %s', async (language, expectedTexts) => {
  const time = '2027-01-08T10:00:00Z';

  await i18n.changeLanguage(language);

  expect([
    formatDate(time),
    formatWeekdayDate(time),
    formatMonth('2026-12'),
    formatShortMonth('2026-12'),
  ]).toEqual(expectedTexts);
});
