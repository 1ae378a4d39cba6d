import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StumbleStatus } from '@/hooks/recite/useSummaryReview';
import { useLocale } from '@/providers/LanguageProvider';
import { convertToStandardUnicode } from '@/src/core/domain/quran/convertToStandardUnicode';
import type { Passage } from '@/src/core/domain/recitation/Passage';
import type { Stumble } from '@/src/core/domain/recitation/summary';

import { StumbleContext } from './StumbleContext';

const ICONS: Record<Stumble['kind'], IconName> = {
  mistake: 'alert-circle',
  skipped: 'corner-up-right',
  hinted: 'eye',
  similar: 'help-circle',
  extra: 'plus-circle',
};

interface StumbleCardProps {
  passage: Passage;
  stumble: Stumble;
  status: StumbleStatus;
  onStatusChange(status: StumbleStatus): void;
}

export function StumbleCard({ passage, stumble, status, onStatusChange }: StumbleCardProps): ReactNode {
  const { t, formatter } = useLocale();
  const { kind, position, heardText } = stumble;
  const word = convertToStandardUnicode(passage.getWordText(position));
  const isDismissed = status === 'dismissed';
  const isChecked = status === 'selected' || status === 'added';
  const selectLabel = t(status === 'added' ? 'recite.summary.inMyWords' : 'recite.summary.select');
  const dismissLabel = t(isDismissed ? 'common.undo' : 'recite.summary.dismiss');
  return (
    <Card className="mb-3 gap-2 px-4 pb-1 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-1.5">
          <Icon
            name={isDismissed ? 'check-circle' : ICONS[kind]}
            size={16}
            color={isDismissed ? 'muted' : 'warning'}
          />
          <Text size={14} weight="semibold" color={isDismissed ? 'muted' : 'warning'} className="shrink">
            {t(isDismissed ? 'recite.summary.dismissed' : `recite.kinds.${kind}`)}
          </Text>
        </View>
        <Text size={13} color="muted">
          {formatter.formatAyah(passage.words[position])}
        </Text>
      </View>
      {!isDismissed && <StumbleContext passage={passage} stumble={stumble} />}
      {!isDismissed && heardText ? (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text size={13} color="muted">
            {t('recite.summary.heard')}
          </Text>
          <Text typeface="ar" weight="medium" className="shrink">
            {heardText}
          </Text>
        </View>
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Touchable
          accessibilityLabel={`${dismissLabel}, ${kind === 'extra' ? heardText : word}`}
          onPress={() => onStatusChange(isDismissed ? 'unselected' : 'dismissed')}
          className="justify-center"
        >
          <Text size={14} weight="semibold" color="accent">
            {dismissLabel}
          </Text>
        </Touchable>
        {!isDismissed && kind !== 'extra' && (
          <Touchable
            role="checkbox"
            accessibilityLabel={`${selectLabel}, ${word}`}
            aria-checked={isChecked}
            disabled={status === 'added'}
            onPress={() => onStatusChange(isChecked ? 'unselected' : 'selected')}
            className="flex-row items-center gap-2"
          >
            <Text size={14} weight="medium">
              {selectLabel}
            </Text>
            <Icon
              name={isChecked ? 'mc:checkbox-marked' : 'mc:checkbox-blank-outline'}
              size={24}
              color={isChecked ? 'accent' : 'muted'}
            />
          </Touchable>
        )}
      </View>
    </Card>
  );
}
