import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useUpdateMisbaha } from '@/hooks/misbaha/useMisbahaState';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function ResetButton({ count }: { count: number }): ReactNode {
  const { t } = useLocale();
  const { showToast } = useFeedback();
  const updateMisbaha = useUpdateMisbaha();

  function resetCount(): void {
    const { previous, saved } = updateMisbaha(() => ({ count: 0 }));
    if (previous.count === 0) return;

    // Undo keeps the beads that were counted after the reset.
    const undoReset = (): unknown => updateMisbaha((state) => ({ count: state.count + previous.count }));
    void saved.then((isSaved) => {
      if (isSaved)
        showToast({
          message: t('misbaha.wasReset'),
          action: { label: t('common.undo'), onPress: undoReset },
        });
    });
  }

  return (
    <IconButton
      icon="rotate-ccw"
      accessibilityLabel={t('misbaha.reset')}
      isDisabled={count === 0}
      onPress={resetCount}
    />
  );
}
