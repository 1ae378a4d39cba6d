import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { openSection } from '@/hooks/adhkar/hisnLinks';
import { useDailyStatus } from '@/hooks/adhkar/useDailyStatus';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocale } from '@/providers/LanguageProvider';
import { DAILY_SECTIONS, type DailySection } from '@/src/core/domain/adhkar/hisn';

import { DAILY_ICONS } from './dailyIcons';

const BADGE_SIZE = 42;

function DailyTile({ section, className }: { section: DailySection; className: string }): ReactNode {
  const { t } = useLocale();
  const { progress, statusText } = useDailyStatus(section);
  const icon = <Icon name={progress === 1 ? 'check' : DAILY_ICONS[section]} size={18} color="accent" />;
  return (
    <TouchableCard
      accessibilityLabel={`${t(`adhkar.daily.${section}.title`)}, ${statusText}`}
      onPress={() => openSection(section)}
      className={`flex-row items-center gap-3 p-3 ${className}`}
    >
      <View
        className="items-center justify-center rounded-full bg-accent-tint"
        style={{ width: BADGE_SIZE, height: BADGE_SIZE }}
      >
        {progress > 0 ? (
          <ProgressRing progress={progress} size={BADGE_SIZE} strokeWidth={3}>
            {icon}
          </ProgressRing>
        ) : (
          icon
        )}
      </View>
      <View className="flex-1">
        <Text size={14} weight="semibold">
          {t(`adhkar.daily.${section}.name`)}
        </Text>
        <Text size={13} color="muted">
          {statusText}
        </Text>
      </View>
    </TouchableCard>
  );
}

export function DailyAdhkarTiles(): ReactNode {
  const isLargeText = useLargeText();
  return (
    <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
      {DAILY_SECTIONS.map((section) => (
        <DailyTile key={section} section={section} className={isLargeText ? '' : 'flex-1'} />
      ))}
    </View>
  );
}
