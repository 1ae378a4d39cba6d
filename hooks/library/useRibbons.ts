import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { findRibbon, type Ribbon, type RibbonKind } from '@/src/core/domain/library/ribbon';

import { useUndoableDelete, type DeleteRecord } from './useUndoableDelete';

const QUERY_ROOT = 'ribbons';

export function useRibbons(): UseQueryResult<Ribbon[]> {
  const { repositories } = useServices();
  return useQuery({ queryKey: [QUERY_ROOT], queryFn: () => repositories.ribbons.listRibbons() });
}

/** Moving a ribbon forgets its earlier page, so the confirmation of a move offers Undo. */
export function usePlaceRibbon(): (placement: { kind: RibbonKind; page: number }) => void {
  const { t } = useLocale();
  const { showToast } = useFeedback();
  const { repositories, clock } = useServices();
  const restoration = useWriteMutation([QUERY_ROOT], (ribbon: Ribbon) =>
    repositories.ribbons.saveRibbon(ribbon),
  );
  return useWriteMutation([QUERY_ROOT], async ({ kind, page }: Omit<Ribbon, 'updatedAt'>) => {
    const previous = findRibbon(await repositories.ribbons.listRibbons(), kind);
    await repositories.ribbons.saveRibbon({ kind, page, updatedAt: clock.getTime() });
    const hasMoved = previous !== undefined && previous.page !== page;
    showToast({
      message: t('library.ribbonPlaced', { ribbon: t(`library.ribbonTitles.${kind}`), page }),
      action: hasMoved ? { label: t('common.undo'), onPress: () => restoration.mutate(previous) } : undefined,
    });
  }).mutate;
}

export function useRemoveRibbon(): DeleteRecord<Ribbon> {
  const { t } = useLocale();
  const { ribbons } = useServices().repositories;
  return useUndoableDelete<Ribbon>({
    queryRoot: QUERY_ROOT,
    deleteRecord: ({ kind }) => ribbons.deleteRibbon(kind),
    restoreRecord: (ribbon) => ribbons.saveRibbon(ribbon),
    getMessage: ({ kind }) => t('library.ribbonRemoved', { ribbon: t(`library.ribbonTitles.${kind}`) }),
  });
}
