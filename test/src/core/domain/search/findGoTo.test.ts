import { findGoTo } from '@/src/core/domain/search/findGoTo';

it('offers a reference', () => {
  expect(findGoTo('١٨:١٠', 0)?.destinations).toEqual([{ kind: 'ayah', reference: { surah: 18, ayah: 10 } }]);
});

it('offers a page that is one digit long', () => {
  expect(findGoTo('5', 0)?.destinations).toContainEqual({ kind: 'page', number: 5 });
});

it('offers a surah whose name is also a word of the text', () => {
  expect(findGoTo('الرحمن', 48)?.destinations).toEqual([{ kind: 'surah', number: 55 }]);
});

it('offers a surah by another name that is also a word of the text', () => {
  expect(findGoTo('تبارك', 8)?.destinations).toEqual([{ kind: 'surah', number: 67 }]);
});

it('offers a surah whose name is one letter', () => {
  expect(findGoTo('ق', 0)?.destinations).toEqual([{ kind: 'surah', number: 50 }]);
});

it('offers a surah by the start of its name when the text has no match', () => {
  expect(findGoTo('baq', 0)?.destinations).toEqual([{ kind: 'surah', number: 2 }]);
});

it('offers no surah for a word of the text that only starts a name', () => {
  expect(findGoTo('الله', 1700)).toBeNull();
});

it('offers no surah for a single letter that only starts a name', () => {
  expect(findGoTo('م', 0)).toBeNull();
});

it('reports the valid range of a reference that does not exist', () => {
  expect(findGoTo('1:8', 0)?.error).toEqual({ kind: 'ayah', surah: 1, maximum: 7 });
});
