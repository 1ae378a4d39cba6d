import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { SectionTitle } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormattedDate } from '@/hooks/library/useFormattedDate';
import { useLocale } from '@/providers/LanguageProvider';
import type { AyahRange } from '@/src/core/domain/quran/types';
import {
  calculateAccuracy,
  getSessionRange,
  type RecitationSession,
} from '@/src/core/domain/recitation/recitationSession';

interface RecentSessionsProps {
  sessions: RecitationSession[];
  onSelect(range: AyahRange): void;
}

function SessionRow({ session, onPress }: { session: RecitationSession; onPress(): void }): ReactNode {
  const { t, formatter } = useLocale();
  const date = useFormattedDate(session.startedAt);
  const accuracy = calculateAccuracy(session);
  const stumbleCount = session.mistakes + session.skipped + session.extra;
  return (
    <ListRow
      title={formatter.formatAyahRange(getSessionRange(session))}
      subtitle={formatter.joinDetails(
        date,
        stumbleCount === 0
          ? t('recite.recent.noStumbles')
          : t('recite.recent.stumbleCount', { count: stumbleCount }),
      )}
      leading={
        <ProgressRing size={52} strokeWidth={3} progress={accuracy}>
          <Text size={13} weight="semibold" color="accent" maxScale={1} isTabular>
            {formatter.formatPercent(accuracy)}
          </Text>
        </ProgressRing>
      }
      trailing={<Icon name="rotate-ccw" size={18} color="muted" />}
      onPress={onPress}
    />
  );
}

export function RecentSessions({ sessions, onSelect }: RecentSessionsProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="gap-2">
      <SectionTitle>{t('recite.recent.title')}</SectionTitle>
      {sessions.length === 0 && (
        <Text size={14} color="muted" className="px-1">
          {t('recite.recent.empty')}
        </Text>
      )}
      <View>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} onPress={() => onSelect(getSessionRange(session))} />
        ))}
      </View>
    </View>
  );
}
