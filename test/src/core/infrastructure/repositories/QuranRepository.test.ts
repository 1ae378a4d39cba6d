import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';

const { quran } = createNodeRepositories();

it('draws the ayahs that the packaged layout lacks', async () => {
  const { lines } = await quran.getPage(597);
  const markers = lines
    .flatMap((line) => (line.type === 'text' ? line.words : []))
    .filter((word) => word.isMarker && word.surah === 94);
  expect(markers.map((marker) => marker.ayah)).toEqual([3, 4, 5, 6, 7, 8]);
});

it('opens At-Tawbah with no basmalah', async () => {
  const { lines } = await quran.getPage(187);
  expect(lines.slice(0, 2).map((line) => line.type)).toEqual(['header', 'text']);
});

it('closes page 76 with the header of the next surah', async () => {
  expect((await quran.getPage(76)).lines[14]).toEqual({ type: 'header', surah: 4 });
});

it('groups three plain tokens under the one Mushaf word of 20:94', async () => {
  expect((await quran.getAyah({ surah: 20, ayah: 94 })).plainWords[1]).toBe('يا ابن أم');
});

it('gives every Mushaf word its plain spelling', async () => {
  const ayahs = await quran.listAyahsInRange({ from: { surah: 1, ayah: 1 }, to: { surah: 114, ayah: 6 } });
  expect(ayahs.filter((ayah) => ayah.words.length !== ayah.plainWords.length)).toEqual([]);
});

it('lists ayahs in the order requested', async () => {
  const ayahs = await quran.listAyahs([
    { surah: 114, ayah: 6 },
    { surah: 1, ayah: 1 },
  ]);
  expect(ayahs.map((ayah) => ayah.id)).toEqual([6236, 1]);
});
