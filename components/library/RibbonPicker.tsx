import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePlaceRibbon, useRibbons } from '@/hooks/library/useRibbons';
import { useLocale } from '@/providers/LanguageProvider';
import { findRibbon, type RibbonKind } from '@/src/core/domain/library/ribbon';

import { RibbonGrid, RibbonTileContent } from './RibbonGrid';

/** Places any of the four ribbons on `page` with one tap. Each tile shows where its ribbon is now. */
export function RibbonPicker({ page, onPlace }: { page: number; onPlace(): void }): ReactNode {
  const { t } = useLocale();
  const { data: ribbons = [] } = useRibbons();
  const placeRibbon = usePlaceRibbon();

  function renderTile(kind: RibbonKind): ReactNode {
    const ribbon = findRibbon(ribbons, kind);
    const isOnPage = ribbon?.page === page;
    const status = ribbon ? t('common.page', { page: ribbon.page }) : t('library.notPlaced');
    return (
      <Touchable
        accessibilityLabel={t('library.placeRibbonLabel', { ribbon: t(`library.ribbonTitles.${kind}`) })}
        accessibilityHint={status}
        aria-selected={isOnPage}
        onPress={() => {
          placeRibbon({ kind, page });
          onPlace();
        }}
        className={`rounded-control ${isOnPage ? 'bg-accent-tint' : 'bg-control'}`}
      >
        <RibbonTileContent kind={kind} isPlaced={ribbon !== undefined} status={status} />
      </Touchable>
    );
  }

  return (
    <View className="gap-2 py-2">
      <Text size={13} color="muted">
        {t('library.placeRibbon')}
      </Text>
      <RibbonGrid renderTile={renderTile} />
    </View>
  );
}
