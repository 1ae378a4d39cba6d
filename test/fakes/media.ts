import { createHash } from 'node:crypto';

import {
  HttpStatusError,
  type DownloadFiles,
  type MediaHost,
  type Transfer,
} from '@/src/core/application/ports/media';
import type { Catalogue, MediaFile, Reciter, Recording } from '@/src/core/domain/media/catalogue';
import { getDownloadId, getFileName } from '@/src/core/domain/media/download';
import { getSurah } from '@/src/core/domain/quran/quranIndex';
import type { Services } from '@/src/core/infrastructure/createServices';

const ORIGIN = 'https://media.test/';
export const AYAH_MS = 2000;
/** Each range of a fake recording runs this far into the next, as real timings can. */
const OVERLAP_MS = 80;

const filesByUrl = new Map<string, MediaFile>();

export function createFakeFile(url: string, sizeBytes: number): MediaFile {
  const file = { url, sizeBytes, version: '1', md5: createHash('md5').update(url).digest('hex') };
  filesByUrl.set(ORIGIN + url, file);
  return file;
}

/** Every ayah lasts `AYAH_MS`, and so does the basmalah that opens each surah after the first. */
function createFakeRecording(reciterId: string, surah: number): Recording {
  const { ayahCount } = getSurah(surah);
  const offsetMs = surah === 1 ? 0 : AYAH_MS;
  const durationMs = offsetMs + ayahCount * AYAH_MS;
  return {
    ...createFakeFile(`${reciterId}/${surah}.mp3`, 2_000_000),
    surah,
    durationMs,
    ayahRangesMs: Array.from({ length: ayahCount }, (_, index) => [
      offsetMs + index * AYAH_MS,
      Math.min(offsetMs + (index + 1) * AYAH_MS + OVERLAP_MS, durationMs),
    ]),
  };
}

const FAKE_SURAHS = [1, 2, 112, 113, 114];

function createFakeReciter(id: string, name: Reciter['name']): Reciter {
  const manifest = createFakeFile(`${id}/manifest.json`, 1);
  return { id, name, style: 'murattal', surahCount: FAKE_SURAHS.length, manifest };
}

export const FIRST_RECITER = createFakeReciter('first', { ar: 'القارئ الأول', en: 'First reciter' });
export const SECOND_RECITER = createFakeReciter('second', { ar: 'القارئ الثاني', en: 'Second reciter' });
const FAKE_MODEL = createFakeFile('model.bin', 78_000_000);

class FakeMediaHost implements MediaHost {
  catalogueUrl: string | null = `${ORIGIN}catalogue.json`;
  catalogue: Catalogue = { formatVersion: 1, model: FAKE_MODEL, reciters: [FIRST_RECITER, SECOND_RECITER] };
  isDown = false;
  readonly requestedUrls: string[] = [];

  getCatalogueUrl = () => this.catalogueUrl;

  async fetchJson(url: string) {
    this.requestedUrls.push(url);
    if (this.isDown) throw new HttpStatusError(url, 500);
    if (url === this.catalogueUrl) return this.catalogue;
    const [reciterId] = url.slice(ORIGIN.length).split('/');
    return { recordings: FAKE_SURAHS.map((surah) => createFakeRecording(reciterId, surah)) };
  }
}

class FakeDownloadFiles implements DownloadFiles {
  readonly files = new Map<string, { sizeBytes: number; md5: string }>();
  freeBytes = 8_000_000_000;
  /** `stall` stops half way. Its promise never settles after a cancel, as on Android. */
  behavior: 'complete' | 'stall' | 'refuse' = 'complete';

  listFiles = async () => [...this.files].map(([name, { sizeBytes }]) => ({ name, sizeBytes }));
  getUri = (name: string) => `file:///downloads/${name}`;
  getFreeBytes = () => this.freeBytes;
  inspectFile = async (name: string) => this.files.get(name)!;

  async renameFile(name: string, newName: string) {
    this.files.set(newName, this.files.get(name)!);
    this.files.delete(name);
  }

  async deleteFile(name: string) {
    this.files.delete(name);
  }

  createTransfer(url: string, name: string, onProgress: (receivedBytes: number) => void): Transfer {
    const file = filesByUrl.get(url)!;
    let resolvePaused = () => {};
    return {
      run: async () => {
        if (this.behavior === 'refuse') throw new HttpStatusError(url, 500);
        this.files.set(name, file);
        if (this.behavior === 'complete') return 'completed';
        onProgress(file.sizeBytes / 2);
        return new Promise((resolve) => (resolvePaused = () => resolve('paused')));
      },
      pause: () => resolvePaused(),
      cancel: () => {},
    };
  }
}

/** Stores a verified model. Pass it to `launchApp` as `seed`. */
export async function installFakeModel({ repositories, downloadFiles }: Services) {
  const target = { kind: 'model', file: FAKE_MODEL } as const;
  const id = getDownloadId(target);
  await downloadFiles.createTransfer(ORIGIN + FAKE_MODEL.url, getFileName({ id, target }), () => {}).run();
  await repositories.downloads.addDownloads([{ target }]);
  await repositories.downloads.setDownloadState(id, 'done', null);
}

export function createFakeMediaPorts() {
  return { mediaHost: new FakeMediaHost(), downloadFiles: new FakeDownloadFiles() };
}
