import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedMushafPage } from '@/components/mushaf/FittedMushafPage';
import { PagePager } from '@/components/mushaf/PagePager';
import { usePageWordStates } from '@/hooks/recite/usePageWordStates';
import { useRecitedPage } from '@/hooks/recite/useRecitedPage';
import { useElementSize, type Size } from '@/hooks/useElementSize';
import type { RecitationTracker } from '@/src/core/application/recitation/RecitationTracker';

interface RecitationPagesProps {
  tracker: RecitationTracker;
  /** Must keep its identity, or every page is redrawn. */
  onPress?(): void;
}

function RecitationPage({
  tracker,
  page,
  ...props
}: RecitationPagesProps & Size & { page: number }): ReactNode {
  return <FittedMushafPage {...props} page={page} getWordState={usePageWordStates(tracker, page)} />;
}

export function RecitationPages(props: RecitationPagesProps): ReactNode {
  const [viewport, handleViewportLayout] = useElementSize();
  const currentPage = useRecitedPage(props.tracker);
  return (
    <View testID="recitation-viewport" className="flex-1" onLayout={handleViewportLayout}>
      {viewport && (
        <PagePager
          page={currentPage}
          width={viewport.width}
          renderPage={(page) => <RecitationPage {...props} {...viewport} page={page} />}
        />
      )}
    </View>
  );
}
