import type { ReactNode } from 'react';

import { Reader } from '@/components/mushaf/reader/Reader';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { readerParametersSchema } from '@/hooks/mushaf/readerLinks';
import { useReadingPosition } from '@/hooks/mushaf/useReadingPosition';
import { useRouteParameters } from '@/hooks/useRouteParameters';
import { getAyahPage } from '@/src/core/domain/quran/quranIndex';

function ResumedReader(): ReactNode {
  return (
    <QueryView query={useReadingPosition()} placeholder={null}>
      {(position) => <Reader initialPage={position?.page ?? 1} />}
    </QueryView>
  );
}

export default function ReaderScreen(): ReactNode {
  const parameters = useRouteParameters(readerParametersSchema);
  if (!parameters) return <NotFoundScreen />;

  const { page, ayah, words } = parameters;
  // A link that arrives while the reader is open restarts it at the new position.
  const key = JSON.stringify(parameters);
  if (ayah)
    return (
      <Reader
        key={key}
        initialPage={getAyahPage(ayah)}
        initialHighlight={{ reference: ayah, wordIndexes: words }}
      />
    );
  return page ? <Reader key={key} initialPage={page} /> : <ResumedReader />;
}
