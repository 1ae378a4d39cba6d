import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRibbons } from '@/hooks/library/useRibbons';
import { useLocale } from '@/providers/LanguageProvider';
import { listRibbonKindsOnPage } from '@/src/core/domain/library/ribbon';

import { RibbonMark } from './RibbonMark';

/** Draws the ribbons placed on `page`, at the end of the running header. */
export function PageRibbons({ page }: { page: number }): ReactNode {
  const { t } = useLocale();
  const { data: ribbons = [] } = useRibbons();
  const kinds = listRibbonKindsOnPage(ribbons, page);
  if (kinds.length === 0) return null;
  return (
    <View className="flex-row gap-1 self-start">
      {kinds.map((kind) => (
        <View key={kind} accessible role="img" accessibilityLabel={t(`library.ribbonTitles.${kind}`)}>
          <RibbonMark kind={kind} height={34} />
        </View>
      ))}
    </View>
  );
}
