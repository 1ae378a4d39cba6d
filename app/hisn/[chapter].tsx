import type { ReactNode } from 'react';

import { DailyChapterView } from '@/components/adhkar/DailyChapterView';
import { SectionView } from '@/components/adhkar/SectionView';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { hisnParametersSchema } from '@/hooks/adhkar/hisnLinks';
import { useRouteParameters } from '@/hooks/useRouteParameters';
import { DAILY_CHAPTER } from '@/src/core/domain/adhkar/hisn';

export default function HisnChapterScreen(): ReactNode {
  const parameters = useRouteParameters(hisnParametersSchema);
  if (!parameters) return <NotFoundScreen />;

  const { chapter, dhikr } = parameters;
  return (
    <Screen>
      {chapter === DAILY_CHAPTER ? <DailyChapterView /> : <SectionView section={chapter} dhikrId={dhikr} />}
    </Screen>
  );
}
