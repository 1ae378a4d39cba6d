import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { RIBBON_KINDS, type RibbonKind } from '@/src/core/domain/library/ribbon';

import { RibbonMark } from './RibbonMark';

/** Lays out one tile per ribbon: four across, or two by two at large text sizes. */
export function RibbonGrid({ renderTile }: { renderTile(kind: RibbonKind): ReactNode }): ReactNode {
  const flexBasis = useLargeText() ? '40%' : '20%';
  return (
    <View className="flex-row flex-wrap gap-2">
      {RIBBON_KINDS.map((kind) => (
        <View key={kind} style={{ flexGrow: 1, flexBasis }}>
          {renderTile(kind)}
        </View>
      ))}
    </View>
  );
}

export function RibbonTileContent({
  kind,
  isPlaced,
  status,
}: {
  kind: RibbonKind;
  isPlaced: boolean;
  status: string;
}): ReactNode {
  const { t } = useLocale();
  const textProps = { align: 'center', numberOfLines: 1, adjustsFontSizeToFit: true } as const;
  return (
    <View className="items-center px-0.5 pb-2.5">
      <RibbonMark kind={kind} isPlaced={isPlaced} />
      <Text size={13} weight="semibold" className="pt-1" {...textProps}>
        {t(`library.shortRibbonNames.${kind}`)}
      </Text>
      <Text size={13} color="muted" {...textProps}>
        {status}
      </Text>
    </View>
  );
}
