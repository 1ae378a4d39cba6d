import type { ReactNode } from 'react';

import { RibbonCard } from '@/components/library/RibbonCard';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { useRibbons } from '@/hooks/library/useRibbons';
import { useReadingPosition } from '@/hooks/mushaf/useReadingPosition';
import { useLocale } from '@/providers/LanguageProvider';
import { findRibbon, getSuggestedPage, RIBBON_KINDS } from '@/src/core/domain/library/ribbon';

export default function RibbonsScreen(): ReactNode {
  const { t } = useLocale();
  const readingPage = useReadingPosition().data?.page ?? null;
  return (
    <Screen>
      <StackHeader title={t('library.ribbons')} />
      <QueryView query={useRibbons()}>
        {(ribbons) => (
          <ScreenScrollView>
            {RIBBON_KINDS.map((kind) => {
              const ribbon = findRibbon(ribbons, kind);
              return (
                <RibbonCard
                  key={kind}
                  kind={kind}
                  ribbon={ribbon}
                  suggestedPage={getSuggestedPage(ribbon, readingPage)}
                />
              );
            })}
            <Text size={13} color="muted" align="center" className="px-4">
              {t('library.ribbonsHint')}
            </Text>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
