import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { openMemoryConnection } from '@/scripts/node/nodeSqlite';
import { listLibraryEntries } from '@/src/core/application/library/listLibraryEntries';
import type { LibrarySort } from '@/src/core/domain/library/types';
import { getAyahKey } from '@/src/core/domain/quran/references';

const RECORDS = [
  { id: 'a', surah: 2, ayah: 10, createdAt: 2 },
  { id: 'b', surah: 10, ayah: 1, createdAt: 3 },
  { id: 'c', surah: 2, ayah: 9, createdAt: 1 },
];

async function createLibrary() {
  const connection = openMemoryConnection();
  const repositories = createNodeRepositories(connection);
  for (const record of RECORDS) {
    await repositories.bookmarks.addBookmark(record);
    await repositories.reflections.saveReflection({ ...record, body: 'Text', updatedAt: record.createdAt });
  }
  return { ...repositories, connection };
}

describe.each(['bookmarks', 'reflections'] as const)('%s', (name) => {
  it.each<[LibrarySort, string[]]>([
    ['date', ['10:1', '2:10', '2:9']],
    ['mushaf', ['2:9', '2:10', '10:1']],
  ])('are listed in %s order', async (sort, expectedKeys) => {
    const records = await (await createLibrary())[name].listRecords({ sort, offset: 0, limit: 10 });
    expect(records.map(getAyahKey)).toEqual(expectedKeys);
  });
});

it('loads a batch with its ayahs and the total count', async () => {
  const { bookmarks, quran } = await createLibrary();
  expect(await listLibraryEntries(bookmarks, quran, { sort: 'mushaf', offset: 2, limit: 2 })).toMatchObject({
    entries: [{ record: { id: 'b' }, ayah: { surah: 10, ayah: 1, page: 208 } }],
    totalCount: 3,
  });
});

it('keeps the first bookmark of an ayah that is bookmarked twice', async () => {
  const { bookmarks } = await createLibrary();
  await bookmarks.addBookmark({ ...RECORDS[0], id: 'second', createdAt: 9 });
  expect(await bookmarks.findBookmark(RECORDS[0])).toEqual(RECORDS[0]);
  expect(await bookmarks.countRecords()).toBe(RECORDS.length);
});

it('reports that a second delete of a bookmark deleted nothing', async () => {
  const { bookmarks } = await createLibrary();
  expect([await bookmarks.deleteBookmark('a'), await bookmarks.deleteBookmark('a')]).toEqual([true, false]);
});

it('keeps the creation time of an edited reflection', async () => {
  const { reflections } = await createLibrary();
  const body = "'); DROP TABLE reflection; --";
  await reflections.saveReflection({ ...RECORDS[0], body, createdAt: 9, updatedAt: 9 });
  expect(await reflections.findReflection('a')).toEqual({ ...RECORDS[0], body, updatedAt: 9 });
});

it('finds the most recently edited reflection of an ayah', async () => {
  const { reflections } = await createLibrary();
  await reflections.saveReflection({ ...RECORDS[0], id: 'later', body: 'Text', updatedAt: 9 });
  expect(await reflections.findLatestReflection(RECORDS[0])).toMatchObject({ id: 'later' });
});

it('rejects a stored bookmark whose ayah does not exist', async () => {
  const { bookmarks, connection } = await createLibrary();
  await connection.run("UPDATE bookmark SET ayah = 287 WHERE id = 'a'");
  await expect(bookmarks.listRecords({ sort: 'date', offset: 0, limit: 10 })).rejects.toThrow(
    'ayah must exist',
  );
});

it('keeps one position per ribbon', async () => {
  const { ribbons } = await createLibrary();
  await ribbons.saveRibbon({ kind: 'wird', page: 1, updatedAt: 1 });
  await ribbons.saveRibbon({ kind: 'wird', page: 604, updatedAt: 2 });
  expect(await ribbons.listRibbons()).toEqual([{ kind: 'wird', page: 604, updatedAt: 2 }]);
});
