import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import {
  calculateAccuracy,
  getSessionRange,
  type RecitationSession,
} from '@/src/core/domain/recitation/recitationSession';

const COUNT_NAMES = ['correct', 'mistakes', 'skipped', 'extra'] as const;

export function ResultCard({ session }: { session: RecitationSession }): ReactNode {
  const { t, formatter } = useLocale();
  const isLargeText = useLargeText();
  const accuracy = calculateAccuracy(session);
  const percent = formatter.formatPercent(accuracy);
  return (
    <Card className="items-center gap-3 p-4">
      <View accessible accessibilityLabel={`${t('recite.summary.accuracy')} ${percent}`}>
        <ProgressRing size={132} strokeWidth={8} progress={accuracy}>
          <Text size={32} weight="bold" maxScale={1} isTabular>
            {percent}
          </Text>
          <Text size={13} color="muted" maxScale={1}>
            {t('recite.summary.accuracy')}
          </Text>
        </ProgressRing>
      </View>
      <Text size={18} weight="semibold" align="center">
        {formatter.formatAyahRange(getSessionRange(session))}
      </Text>
      <View className="w-full flex-row flex-wrap rounded-control bg-control py-1">
        {COUNT_NAMES.map((name) => (
          <View
            key={name}
            accessible
            accessibilityLabel={`${t(`recite.summary.counts.${name}`)}: ${formatter.formatNumber(session[name])}`}
            className={`items-center py-2 ${isLargeText ? 'w-1/2' : 'w-1/4'}`}
          >
            <Text size={18} weight="semibold" isTabular>
              {formatter.formatNumber(session[name])}
            </Text>
            <Text size={13} color="muted" align="center">
              {t(`recite.summary.counts.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
