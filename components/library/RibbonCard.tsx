import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormattedDate } from '@/hooks/library/useFormattedDate';
import { usePlaceRibbon, useRemoveRibbon } from '@/hooks/library/useRibbons';
import { openPage } from '@/hooks/mushaf/readerLinks';
import { useLocale } from '@/providers/LanguageProvider';
import type { Ribbon, RibbonKind } from '@/src/core/domain/library/ribbon';
import { getPageRange } from '@/src/core/domain/quran/quranIndex';

import { RibbonMark } from './RibbonMark';

function RibbonSummary({
  kind,
  isPlaced,
  position,
  detail,
}: {
  kind: RibbonKind;
  isPlaced: boolean;
  position: string;
  detail: string;
}): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row gap-4 ps-6">
      <RibbonMark kind={kind} isPlaced={isPlaced} width={24} height={52} />
      <View className="flex-1 gap-0.5 py-4">
        <Text weight="semibold" maxScale={1.7}>
          {t(`library.ribbonNames.${kind}`)}
        </Text>
        <Text size={14} color={isPlaced ? 'foreground' : 'muted'}>
          {position}
        </Text>
        <Text size={13} color="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

function PlacedRibbon({ ribbon }: { ribbon: Ribbon }): ReactNode {
  const { t, formatter } = useLocale();
  const removeRibbon = useRemoveRibbon();
  const { kind, page } = ribbon;
  const title = t(`library.ribbonTitles.${kind}`);
  const position = t('mushaf.surahAndPage', {
    name: formatter.formatSurahName(getPageRange(page).from.surah),
    page,
  });
  const date = useFormattedDate(ribbon.updatedAt);
  return (
    <View className="flex-row items-center pe-2">
      <Touchable
        accessibilityLabel={`${title}, ${position}, ${date}`}
        onPress={() => openPage(page)}
        className="flex-1"
      >
        <RibbonSummary kind={kind} isPlaced position={position} detail={date} />
      </Touchable>
      <IconButton
        icon="trash-2"
        variant="plain"
        color="muted"
        accessibilityLabel={t('library.removeRibbon', { ribbon: title })}
        onPress={() => void removeRibbon(ribbon)}
      />
    </View>
  );
}

interface RibbonCardProps {
  kind: RibbonKind;
  ribbon: Ribbon | undefined;
  /** A page that the card offers to place its ribbon on. */
  suggestedPage: number | null;
}

export function RibbonCard({ kind, ribbon, suggestedPage }: RibbonCardProps): ReactNode {
  const { t } = useLocale();
  const placeRibbon = usePlaceRibbon();

  function renderSuggestion(page: number): ReactNode {
    const label = t(ribbon ? 'library.moveToReading' : 'library.placeAtReading', { page });
    return (
      <Button
        label={label}
        accessibilityLabel={`${label}, ${t(`library.ribbonTitles.${kind}`)}`}
        variant="tinted"
        isCompact
        onPress={() => placeRibbon({ kind, page })}
        className="mx-3 mb-3"
      />
    );
  }

  return (
    <Card>
      {ribbon ? (
        <PlacedRibbon ribbon={ribbon} />
      ) : (
        <View accessible className="pe-4">
          <RibbonSummary
            kind={kind}
            isPlaced={false}
            position={t('library.notPlaced')}
            detail={t(`library.ribbonPurposes.${kind}`)}
          />
        </View>
      )}
      {suggestedPage !== null && renderSuggestion(suggestedPage)}
    </Card>
  );
}
