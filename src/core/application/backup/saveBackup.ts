import { assertOnline } from './assertOnline';
import { backupPreferencesSchema, encodeBackup } from '../../domain/backup/backupFormat';
import type { Instant } from '../../domain/time/civilDate';
import { getCivilDate } from '../../domain/time/timeZone';
import type { Services } from '../../infrastructure/createServices';

async function createBackupContent({
  repositories,
  preferences,
  clock,
}: Services): Promise<Uint8Array<ArrayBuffer>> {
  return encodeBackup({
    createdAt: clock.getTime(),
    preferences: backupPreferencesSchema.parse(preferences.getState()),
    library: await repositories.backup.readLibrary(),
  });
}

/**
 * `lastBackupAt` is the modified time of the backup that this install last wrote or restored. Any other backup
 * is replaced only after `confirmOverwrite`. Returns false when the user declines.
 */
export async function backUpToStore(
  services: Services,
  confirmOverwrite: (modifiedTime: Instant) => Promise<boolean>,
): Promise<boolean> {
  const { backupStore, preferences, network } = services;
  await assertOnline(network);
  const modifiedTime = await backupStore.getLastModifiedTime();
  const isUnknownBackup = modifiedTime !== null && modifiedTime !== preferences.getState().lastBackupAt;
  if (isUnknownBackup && !(await confirmOverwrite(modifiedTime))) return false;

  const lastBackupAt = await backupStore.uploadBackup(await createBackupContent(services));
  await preferences.update({ lastBackupAt });
  return true;
}

export async function exportToFile(services: Services): Promise<void> {
  const { backupFiles, clock } = services;
  const today = getCivilDate(clock.getTime(), clock.getTimeZone());
  await backupFiles.shareFile(`quran-companion-${today}.json`, await createBackupContent(services));
}
