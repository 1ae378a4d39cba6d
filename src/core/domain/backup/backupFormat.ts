import { z } from 'zod';

import { BackupError } from './BackupError';
import { librarySchema } from './library';
import { preferencesSchema } from '../preferences/preferences';
import { instantSchema } from '../time/civilDate';

export const MAX_BACKUP_BYTES = 50_000_000;
const FORMAT_NAME = 'quran-companion-backup';
const FORMAT_VERSION = 1;
const HEADER_BYTES = 256;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

/** The omitted preferences describe one install, not its user. */
export const backupPreferencesSchema = preferencesSchema.omit({
  isOnboardingComplete: true,
  lastBackupAt: true,
});

const backupSchema = z.object({
  createdAt: instantSchema,
  /** A preference that is newer than the backup keeps its current value. */
  preferences: backupPreferencesSchema.partial(),
  library: librarySchema,
});

export type Backup = z.infer<typeof backupSchema>;

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `byteCount must be at most ${MAX_BACKUP_BYTES}, received ${byteCount}`);
  }
}

/** Returns UTF-8 JSON. It refuses a size that `decodeBackup` would refuse. */
export function encodeBackup(backup: Backup): Uint8Array<ArrayBuffer> {
  const content = new TextEncoder().encode(
    JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...backup }),
  );
  assertBackupSize(content.byteLength);
  return content;
}

function parseJson(content: Uint8Array): unknown {
  try {
    // The decoder drops a byte-order mark. `fatal` refuses another encoding, which would garble reflections.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(content));
  } catch (cause) {
    const hasHeader = new TextDecoder().decode(content.subarray(0, HEADER_BYTES)).includes(FORMAT_NAME);
    throw new BackupError(hasHeader ? 'truncated' : 'notBackup', 'content is not UTF-8 JSON', { cause });
  }
}

/** Validates every record, and throws a `BackupError` that names the cause of a refusal. */
export function decodeBackup(content: Uint8Array): Backup {
  assertBackupSize(content.byteLength);
  const json = parseJson(content);

  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('notBackup', z.prettifyError(header.error));
  if (header.data.version > FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version must be at most ${FORMAT_VERSION}, received ${header.data.version}`,
    );
  }

  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    const [{ path, message }] = backup.error.issues;
    throw new BackupError('corrupt', `${path.join('.')}: ${message}`);
  }
  return backup.data;
}
