import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import { COUNTED_KINDS, type RecordCounts } from '@/src/core/domain/backup/library';

const MAX_TABLE_SCALE = 1.4;

function Cell(props: TextProps): ReactNode {
  return <Text size={14} align="end" isTabular maxScale={MAX_TABLE_SCALE} className="w-1/4" {...props} />;
}

interface RecordCountTableProps {
  backupCounts: RecordCounts;
  localCounts: RecordCounts;
}

export function RecordCountTable({ backupCounts, localCounts }: RecordCountTableProps): ReactNode {
  const { t, formatter } = useLocale();
  return (
    <View>
      <View aria-hidden className="flex-row items-end justify-end pb-2">
        <Cell size={13} color="muted">
          {t('backup.onPhone')}
        </Cell>
        <Cell size={13} weight="semibold" color="accent">
          {t('backup.inBackup')}
        </Cell>
      </View>
      {COUNTED_KINDS.map((kind) => {
        const row = {
          kind: t(`backup.kinds.${kind}`),
          backupCount: formatter.formatNumber(backupCounts[kind]),
          localCount: formatter.formatNumber(localCounts[kind]),
        };
        return (
          <View
            key={kind}
            accessible
            accessibilityLabel={t('backup.countsLabel', row)}
            className="flex-row items-center border-t border-border py-2.5"
          >
            <Text size={14} weight="medium" maxScale={MAX_TABLE_SCALE} className="flex-1">
              {row.kind}
            </Text>
            <Cell color="muted">{row.localCount}</Cell>
            <Cell weight="semibold">{row.backupCount}</Cell>
          </View>
        );
      })}
    </View>
  );
}
