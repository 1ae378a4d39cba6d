import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useId, useRef, useState } from 'react';

import { goBack } from '@/hooks/goBack';
import { openAyah } from '@/hooks/mushaf/readerLinks';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/useStore';
import { ReflectionAutosaver, type AutosaveState } from '@/src/core/application/library/ReflectionAutosaver';
import type { Reflection } from '@/src/core/domain/library/reflection';

import type { ReflectionParameters } from './reflectionLinks';
import { REFLECTIONS_QUERY_ROOT, useDeleteReflection } from './useReflections';

/** Loads the reflection that an editor starts from, once per visit. It is null for an unknown id. */
export function useInitialReflection(parameters: ReflectionParameters): UseQueryResult<Reflection | null> {
  const { repositories, clock, createId } = useServices();
  return useQuery({
    queryKey: ['initialReflection', useId(), parameters],
    staleTime: 'static',
    gcTime: 0,
    queryFn: async () => {
      if ('id' in parameters) return repositories.reflections.findReflection(parameters.id);
      const now = clock.getTime();
      return { ...parameters.ayah, id: createId(), body: '', createdAt: now, updatedAt: now };
    },
  });
}

function useLeaveConfirmation(isRequired: boolean): void {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const navigation = useNavigation();
  usePreventRemove(isRequired, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('library.editor.leave.title'),
      message: t('library.editor.leave.message'),
      confirmLabel: t('library.editor.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

/** The lists behind the editor refresh when it loses focus, not on every keystroke. */
function useRefreshOnBlur(autosaver: ReflectionAutosaver): void {
  const { t } = useLocale();
  const { showToast } = useFeedback();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      async function refreshLists(): Promise<void> {
        await autosaver.waitForWrites();
        // A write that was still running on Back fails after the editor's own banner has gone.
        if (autosaver.store.getState().hasSaveFailed) showToast({ message: t('common.saveFailed') });
        await queryClient.invalidateQueries({ queryKey: [REFLECTIONS_QUERY_ROOT] });
      }
      return () => void refreshLists();
    }, [autosaver, queryClient, showToast, t]),
  );
}

interface ReflectionEditor extends AutosaveState {
  setBody(body: string): void;
  retrySave(): void;
  deleteAndClose(): Promise<void>;
  closeAndOpenAyah(): void;
}

export function useReflectionEditor(initialReflection: Reflection): ReflectionEditor {
  const { repositories, clock } = useServices();
  const deleteReflection = useDeleteReflection();
  const navigation = useNavigation();
  const isDeleting = useRef(false);
  const [autosaver] = useState(
    () => new ReflectionAutosaver(initialReflection, repositories.reflections, clock),
  );
  const state = useStore(autosaver.store, (current) => current);

  useLeaveConfirmation(state.hasSaveFailed);

  useRefreshOnBlur(autosaver);

  /** A second tap, or Back during the write, must not also close the screen behind the editor. */
  async function deleteAndClose(): Promise<void> {
    if (isDeleting.current) return;
    isDeleting.current = true;
    await autosaver.waitForWrites();
    const isDeleted = await deleteReflection(autosaver.store.getState().reflection);
    isDeleting.current = false;
    if (isDeleted && navigation.isFocused()) goBack();
  }

  /** The reader can reopen this reflection, and two editors of it would overwrite each other's text. */
  function closeAndOpenAyah(): void {
    goBack();
    if (!state.hasSaveFailed) openAyah(state.reflection);
  }

  return {
    ...state,
    setBody: (body) => autosaver.setBody(body),
    retrySave: () => void autosaver.saveChanges(),
    deleteAndClose,
    closeAndOpenAyah,
  };
}
