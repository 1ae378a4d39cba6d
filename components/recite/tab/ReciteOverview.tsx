import { useState, type ReactNode } from 'react';

import { ModelDownloadCard } from '@/components/downloads/ModelDownloadCard';
import { Card } from '@/components/ui/Card';
import { SettingsRow } from '@/components/ui/rows';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { MyWordsLink } from '@/components/words/MyWordsLink';
import { useRibbons } from '@/hooks/library/useRibbons';
import { useLocale } from '@/providers/LanguageProvider';
import { getPageRange, getSurahRange } from '@/src/core/domain/quran/quranIndex';
import type { AyahRange } from '@/src/core/domain/quran/types';
import { getSessionRange, type RecitationSession } from '@/src/core/domain/recitation/recitationSession';

import { PassageCard } from './PassageCard';
import { PassageSheet } from './PassageSheet';
import { RecentSessions } from './RecentSessions';

function MemorisationRibbonRow({ onSelect }: { onSelect(range: AyahRange): void }): ReactNode {
  const { t, formatter } = useLocale();
  const ribbon = useRibbons().data?.find(({ kind }) => kind === 'memorisation');
  if (!ribbon) return null;
  const range = getPageRange(ribbon.page);
  return (
    <Card className="px-4 py-1">
      <SettingsRow
        icon="bookmark"
        label={t('library.ribbonTitles.memorisation')}
        description={formatter.joinDetails(
          t('common.page', { page: ribbon.page }),
          formatter.formatAyahRange(range),
        )}
        onPress={() => onSelect(range)}
      />
    </Card>
  );
}

export function ReciteOverview({ sessions }: { sessions: RecitationSession[] }): ReactNode {
  const [chosenRange, setChosenRange] = useState<AyahRange | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectionCount, setSelectionCount] = useState(0);
  const range = chosenRange ?? (sessions.length > 0 ? getSessionRange(sessions[0]) : getSurahRange(1));

  function selectRange(selectedRange: AyahRange): void {
    setChosenRange(selectedRange);
    setIsPickerOpen(false);
    setSelectionCount(selectionCount + 1);
  }

  return (
    <>
      {/* A new key returns to the top, where the chosen passage and its start buttons are. */}
      <ScreenScrollView key={selectionCount}>
        <PassageCard range={range} onChange={() => setIsPickerOpen(true)} />
        <ModelDownloadCard />
        <MemorisationRibbonRow onSelect={selectRange} />
        <MyWordsLink />
        <RecentSessions sessions={sessions} onSelect={selectRange} />
      </ScreenScrollView>
      <PassageSheet
        range={range}
        isOpen={isPickerOpen}
        onSelect={selectRange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
