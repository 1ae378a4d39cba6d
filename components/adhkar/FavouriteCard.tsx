import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openDhikr } from '@/hooks/adhkar/hisnLinks';
import { useSetFavourite } from '@/hooks/adhkar/useDhikrProgress';
import { useSectionTitle } from '@/hooks/adhkar/useHisn';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useLocale } from '@/providers/LanguageProvider';
import type { Dhikr } from '@/src/core/domain/adhkar/hisn';

import { DhikrCard } from './DhikrCard';

export function FavouriteCard({ dhikr }: { dhikr: Dhikr }): ReactNode {
  const { t } = useLocale();
  const { showToast } = useFeedback();
  const setFavourite = useSetFavourite();
  const title = useSectionTitle(dhikr.section);
  return (
    <DhikrCard
      dhikr={dhikr}
      header={
        <Touchable
          role="link"
          accessibilityLabel={title}
          onPress={() => openDhikr(dhikr)}
          className="-my-2 flex-row items-center gap-1"
        >
          <Text size={14} weight="semibold" color="accent" className="shrink">
            {title}
          </Text>
          <Icon name="chevron-right" size={16} color="accent" />
        </Touchable>
      }
      onFavouriteRemoved={() =>
        showToast({
          message: t('adhkar.favourites.removed'),
          action: { label: t('common.undo'), onPress: () => setFavourite(dhikr, true) },
        })
      }
    />
  );
}
