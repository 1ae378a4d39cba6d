import { useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { usePlaceRibbon, useRibbons } from '@/hooks/library/useRibbons';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { listRibbonKindsOnPage } from '@/src/core/domain/library/ribbon';

/**
 * Offers to move the ribbons of the opened page when the user leaves the reader from a later one. It draws
 * nothing, so the page never changes size during reading.
 */
export function RibbonMoveOffer({
  openedPage,
  currentPage,
}: {
  openedPage: number;
  currentPage: number;
}): ReactNode {
  const { t } = useLocale();
  const { showToast } = useFeedback();
  const navigation = useNavigation();
  const placeRibbon = usePlaceRibbon();
  const { data: ribbons } = useRibbons();

  useEffect(() => {
    if (!ribbons || currentPage <= openedPage) return;
    return navigation.addListener('beforeRemove', () => {
      for (const kind of listRibbonKindsOnPage(ribbons, openedPage)) {
        showToast({
          message: t('library.moveOffer', { ribbon: t(`library.ribbonTitles.${kind}`), page: currentPage }),
          action: { label: t('library.move'), onPress: () => placeRibbon({ kind, page: currentPage }) },
        });
      }
    });
  }, [navigation, ribbons, openedPage, currentPage, placeRibbon, showToast, t]);

  return null;
}
