import { assertOnline } from './assertOnline';
import { BackupError } from '../../domain/backup/BackupError';
import { assertBackupSize, decodeBackup, type Backup } from '../../domain/backup/backupFormat';
import type { RecordCounts } from '../../domain/backup/library';
import { getAyahKey } from '../../domain/quran/references';
import type { Instant } from '../../domain/time/civilDate';
import type { WordCard } from '../../domain/words/wordCard';
import type { Services } from '../../infrastructure/createServices';
import type { QuranRepository } from '../../infrastructure/repositories/QuranRepository';

/** A validated backup that awaits the user's confirmation. */
export interface PendingRestore {
  backup: Backup;
  /** What the restore would replace. */
  localCounts: RecordCounts;
  /** Null for a backup that came from a file. */
  storeModifiedTime: Instant | null;
}

/** The schema cannot check `wordIndex`, because only the content database knows each ayah's words. */
async function assertCardWordsExist(quran: QuranRepository, cards: readonly WordCard[]): Promise<void> {
  const ayahs = await quran.listAyahs(cards);
  cards.forEach((card, index) => {
    const wordCount = ayahs[index].words.length;
    if (card.wordIndex >= wordCount) {
      throw new BackupError(
        'corrupt',
        `wordIndex in ${getAyahKey(card)} must be below ${wordCount}, received ${card.wordIndex}`,
      );
    }
  });
}

async function createPendingRestore(
  { repositories }: Services,
  content: Uint8Array,
  storeModifiedTime: Instant | null,
): Promise<PendingRestore> {
  const backup = decodeBackup(content);
  await assertCardWordsExist(repositories.quran, backup.library.wordCards);
  return { backup, localCounts: await repositories.backup.countRecords(), storeModifiedTime };
}

export async function loadFromStore(services: Services): Promise<PendingRestore> {
  await assertOnline(services.network);
  const stored = await services.backupStore.downloadBackup();
  if (!stored) throw new BackupError('noBackup', 'backupStore holds no backup');
  return createPendingRestore(services, stored.content, stored.modifiedTime);
}

/** Returns null when the user picks no file. */
export async function loadFromFile(services: Services): Promise<PendingRestore | null> {
  const file = await services.backupFiles.pickFile();
  if (!file) return null;
  assertBackupSize(file.byteCount);
  return createPendingRestore(services, await file.readContent(), null);
}

/**
 * Preferences live outside the database, so they are written as the last step before the commit: their failure
 * rolls the library back, and a failed commit writes the previous preferences again.
 */
export async function restoreBackup(
  { repositories, preferences }: Services,
  { backup, storeModifiedTime }: PendingRestore,
): Promise<void> {
  const previousPreferences = preferences.getState();
  const lastBackupAt = storeModifiedTime ?? previousPreferences.lastBackupAt;
  try {
    await repositories.backup.replaceLibrary(backup.library, () =>
      preferences.update({ ...backup.preferences, lastBackupAt }),
    );
  } catch (error) {
    if (preferences.getState() !== previousPreferences) await preferences.update(previousPreferences);
    throw error;
  }
}
