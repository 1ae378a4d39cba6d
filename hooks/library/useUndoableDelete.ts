import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';

interface UndoableDeleteOptions<LibraryRecord> {
  queryRoot: string;
  /** Returns false when the record was already gone. */
  deleteRecord(record: LibraryRecord): Promise<boolean>;
  restoreRecord(record: LibraryRecord): Promise<void>;
  getMessage(record: LibraryRecord): string;
}

/** Resolves to false when the write failed, which has then been reported to the user. */
export type DeleteRecord<LibraryRecord> = (record: LibraryRecord) => Promise<boolean>;

/**
 * Deletes at once, and Undo inserts the same record again. No write is ever pending, so killing the app
 * during the undo period changes nothing, and each toast restores only its own record.
 */
export function useUndoableDelete<LibraryRecord>({
  queryRoot,
  deleteRecord,
  restoreRecord,
  getMessage,
}: UndoableDeleteOptions<LibraryRecord>): DeleteRecord<LibraryRecord> {
  const { t } = useLocale();
  const { showToast } = useFeedback();
  const restoration = useWriteMutation([queryRoot], restoreRecord);
  const deletion = useWriteMutation([queryRoot], async (record: LibraryRecord) => {
    if (!(await deleteRecord(record))) return;
    showToast({
      message: getMessage(record),
      action: { label: t('common.undo'), onPress: () => restoration.mutate(record) },
    });
  });
  return (record) =>
    deletion.mutateAsync(record).then(
      () => true,
      () => false,
    );
}
