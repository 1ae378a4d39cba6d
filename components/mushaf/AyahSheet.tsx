import type { ReactNode } from 'react';
import { Share } from 'react-native';

import { LibraryAyahRows } from '@/components/library/LibraryAyahRows';
import { PlayFromHereRow } from '@/components/listen/PlayFromHereRow';
import { ReciteFromHereRow } from '@/components/recite/ReciteFromHereRow';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ActionRow } from '@/components/ui/rows';
import { useAyah } from '@/hooks/mushaf/useAyah';
import { useLastValue } from '@/hooks/useLastValue';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';
import { getAyahJuz, getAyahPage } from '@/src/core/domain/quran/quranIndex';
import type { AyahReference } from '@/src/core/domain/quran/types';

export interface AyahRowProps {
  reference: AyahReference;
  onClose(): void;
}

function ShareRow({ reference, onClose }: AyahRowProps): ReactNode {
  const { t, formatter } = useLocale();
  const { showToast } = useFeedback();
  const { data: ayah } = useAyah(reference);

  function shareAyah(): void {
    if (!ayah) return;
    onClose();
    const message = `﴿${convertToStandardUnicode(ayah.words.join(' '))}﴾\n${formatter.formatAyah(reference)}`;
    Share.share({ message }).catch(() => showToast({ message: t('mushaf.shareFailed') }));
  }

  return <ActionRow icon="share-2" label={t('mushaf.share')} onPress={shareAyah} />;
}

export function AyahSheet({
  reference,
  onClose,
}: {
  reference: AyahReference | null;
  onClose(): void;
}): ReactNode {
  const { t, formatter } = useLocale();
  const shownReference = useLastValue(reference);
  if (!shownReference) return null;

  const rowProps = { reference: shownReference, onClose };
  return (
    <BottomSheet
      title={formatter.formatAyah(shownReference)}
      subtitle={formatter.joinDetails(
        t('common.page', { page: getAyahPage(shownReference) }),
        t('common.juz', { juz: getAyahJuz(shownReference) }),
      )}
      isOpen={reference !== null}
      onClose={onClose}
    >
      <LibraryAyahRows {...rowProps} />
      <PlayFromHereRow {...rowProps} />
      <ReciteFromHereRow {...rowProps} />
      <ShareRow {...rowProps} />
    </BottomSheet>
  );
}
