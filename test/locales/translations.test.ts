import { ar } from '@/locales/ar';
import { en } from '@/locales/en';
import { getTranslate } from '@/locales/getTranslate';

function listEntries(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text: string) => text.match(/{{\w+}}/g) ?? [];

it('picks each of the six Arabic plural forms', () => {
  const t = getTranslate('ar');
  expect([0, 1, 2, 7, 11, 100].map((count) => t('common.ayahCount', { count }))).toEqual([
    'لا آيات',
    'آية واحدة',
    'آيتان',
    '٧ آيات',
    '١١ آية',
    '١٠٠ آية',
  ]);
});

it('uses no placeholder in Arabic that the English text lacks', () => {
  const englishTexts = new Map(listEntries(en));
  const failures = listEntries(ar).filter(([key, text]) => {
    const englishText = englishTexts.get(key.replace(/_(zero|one|two|few|many)$/, '_other')) ?? '';
    return listPlaceholders(text).some((placeholder) => !englishText.includes(placeholder));
  });
  expect(failures).toEqual([]);
});

it('has no middle dot in Arabic, where it reads as a zero', () => {
  expect(listEntries(ar).filter(([, text]) => text.includes('·'))).toEqual([]);
});
