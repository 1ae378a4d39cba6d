import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { TouchableProps } from '@/components/ui/Touchable';
import { useLocale } from '@/providers/LanguageProvider';
import type { Ayah } from '@/src/core/domain/quran/types';

interface AyahCardProps extends Omit<TouchableProps, 'accessibilityLabel'> {
  ayah: Ayah;
  /** Shown after the page number. */
  date?: string;
  /** What a screen reader says after the heading. Defaults to the ayah's text. */
  spokenText?: string;
}

/** The card of a search result, bookmark or reflection: the ayah's reference and page above `children`. */
export function AyahCard({
  ayah,
  date,
  spokenText = ayah.textPlain,
  children,
  ...props
}: AyahCardProps): ReactNode {
  const { t, formatter } = useLocale();
  const title = formatter.formatAyah(ayah);
  const pageText = t('common.page', { page: ayah.page });
  const details = date ? formatter.joinDetails(pageText, date) : pageText;
  return (
    <TouchableCard
      accessibilityLabel={`${title}, ${details}, ${spokenText}`}
      className="gap-1 px-4 pb-3 pt-4"
      {...props}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text size={14} weight="semibold" color="accent">
          {title}
        </Text>
        <Text size={13} color="muted">
          {details}
        </Text>
      </View>
      {children}
    </TouchableCard>
  );
}
