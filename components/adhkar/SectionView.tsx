import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSectionProgress } from '@/hooks/adhkar/useDhikrProgress';
import { useSectionAdhkar, useSectionTitle } from '@/hooks/adhkar/useHisn';
import type { SectionKey } from '@/src/core/domain/adhkar/hisn';

import { SectionCounter } from './SectionCounter';

export function SectionView({ section, dhikrId }: { section: SectionKey; dhikrId?: string }): ReactNode {
  const title = useSectionTitle(section);
  const adhkar = useSectionAdhkar(section);
  const progress = useSectionProgress(section);
  if (adhkar.data && progress.data) {
    return (
      <SectionCounter
        key={`${section} ${dhikrId}`}
        section={section}
        adhkar={adhkar.data}
        progress={progress.data}
        initialDhikrId={dhikrId}
      />
    );
  }

  return (
    <>
      <StackHeader title={title} />
      <QueryView<unknown>
        query={adhkar.data ? progress : adhkar}
        placeholder={
          <View className="px-4 pt-5">
            <Skeleton rowCount={3} rowHeight={190} />
          </View>
        }
      >
        {() => null}
      </QueryView>
    </>
  );
}
