import type { ListOptions } from '../../domain/library/types';
import type { Ayah, AyahReference } from '../../domain/quran/types';

export const LIBRARY_BATCH_SIZE = 30;

/** The reads that the bookmark and reflection repositories have in common. */
export interface RecordSource<LibraryRecord> {
  listRecords(options: ListOptions): Promise<LibraryRecord[]>;
  countRecords(): Promise<number>;
}

export interface LibraryEntry<LibraryRecord> {
  record: LibraryRecord;
  ayah: Ayah;
}

export interface LibraryBatch<LibraryRecord> {
  entries: LibraryEntry<LibraryRecord>[];
  totalCount: number;
}

/** Loads one batch of records together with the ayahs that their rows preview. */
export async function listLibraryEntries<LibraryRecord extends AyahReference>(
  source: RecordSource<LibraryRecord>,
  quran: { listAyahs(references: AyahReference[]): Promise<Ayah[]> },
  options: ListOptions,
): Promise<LibraryBatch<LibraryRecord>> {
  const [records, totalCount] = await Promise.all([source.listRecords(options), source.countRecords()]);
  const ayahs = await quran.listAyahs(records);
  return { entries: records.map((record, index) => ({ record, ayah: ayahs[index] })), totalCount };
}
