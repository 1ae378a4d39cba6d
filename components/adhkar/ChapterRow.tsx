import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { NumberBadge } from '@/components/ui/NumberBadge';
import { openSection } from '@/hooks/adhkar/hisnLinks';
import { useSectionTitle } from '@/hooks/adhkar/useHisn';
import { useLocale } from '@/providers/LanguageProvider';
import type { HisnChapter } from '@/src/core/domain/adhkar/hisn';

export function ChapterRow({ chapter }: { chapter: HisnChapter }): ReactNode {
  const { t } = useLocale();
  return (
    <ListRow
      title={useSectionTitle(chapter.number)}
      subtitle={t('adhkar.dhikrCount', { count: chapter.dhikrCount })}
      leading={<NumberBadge value={chapter.number} />}
      trailing={<Icon name="chevron-right" size={18} color="muted" />}
      onPress={() => openSection(chapter.number)}
    />
  );
}
