import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TouchableCard } from '@/components/ui/Card';
import { useRibbons } from '@/hooks/library/useRibbons';
import { openPage } from '@/hooks/mushaf/readerLinks';
import { useLocale } from '@/providers/LanguageProvider';
import { findRibbon, type RibbonKind } from '@/src/core/domain/library/ribbon';

import { RibbonGrid, RibbonTileContent } from './RibbonGrid';

/** Keeps the height of the status line until the ribbons have loaded. */
const BLANK_STATUS = '\u00A0';

/** A placed ribbon opens its page. Any other tile opens the Ribbons screen, which explains it or the error. */
export function RibbonTiles(): ReactNode {
  const { t } = useLocale();
  const { data: ribbons } = useRibbons();
  const missingStatus = ribbons ? t('library.notPlaced') : BLANK_STATUS;

  function renderTile(kind: RibbonKind): ReactNode {
    const ribbon = findRibbon(ribbons ?? [], kind);
    const status = ribbon ? t('common.page', { page: ribbon.page }) : missingStatus;
    return (
      <TouchableCard
        accessibilityLabel={`${t(`library.ribbonTitles.${kind}`)}, ${status}`}
        onPress={() => (ribbon ? openPage(ribbon.page) : router.navigate('/ribbons'))}
      >
        <RibbonTileContent kind={kind} isPlaced={ribbon !== undefined} status={status} />
      </TouchableCard>
    );
  }

  return <RibbonGrid renderTile={renderTile} />;
}
