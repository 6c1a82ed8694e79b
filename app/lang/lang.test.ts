import { createI18n, resolveLanguage } from '.';
import { en } from './en';
import { zhCN } from './zh-CN';

function flattenTexts(table: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(table).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`)
  );
}

function listParameters(text = ''): string {
  return [...new Set(text.match(/(?<={{)\w+/g))].sort().join();
}

const englishTexts = new Map(flattenTexts(en));
const chineseTexts = new Map(flattenTexts(zhCN));

describe('translations', () => {
  it('has the same keys in Chinese and English', () => {
    const expectedKeys = [...englishTexts.keys()].filter((key) => !key.endsWith('_one'));

    expect([...chineseTexts.keys()].sort()).toEqual(expectedKeys.sort());
  });

  it('has no empty text', () => {
    expect([...englishTexts, ...chineseTexts].filter(([, text]) => text === '')).toEqual([]);
  });

  it('uses the same parameters in both languages', () => {
    const mismatches = [...chineseTexts].filter(
      ([key, text]) => listParameters(text) !== listParameters(englishTexts.get(key))
    );

    expect(mismatches).toEqual([]);
  });

  it.each([
    ['en', 1, '1 item'],
    ['en', 3, '3 items'],
    ['zh-CN', 1, '1 项'],
  ] as const)('in %s writes a count of %d as "%s"', (language, count, expectedText) => {
    expect(createI18n(language).t('common.itemCount', { count })).toBe(expectedText);
  });
});

describe('resolveLanguage', () => {
  it.each([
    ['zh-Hans-CN', 'zh-CN'],
    ['zh-TW', 'zh-CN'],
    ['en-GB', 'en'],
    ['fr-FR', 'en'],
  ])('maps %s to %s', (languageTag, expectedLanguage) => {
    expect(resolveLanguage(languageTag)).toBe(expectedLanguage);
  });
});
