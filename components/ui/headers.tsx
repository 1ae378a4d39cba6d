import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/hooks/goBack';
import { useLocale } from '@/providers/LanguageProvider';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** A header does not scroll, so its text grows less than the content's. */
const MAX_HEADER_SCALE = 1.3;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

function HeaderText({
  title,
  subtitle,
  titleSize,
  align,
}: HeaderProps & { titleSize: number; align: 'start' | 'center' }): ReactNode {
  return (
    <View className="flex-1">
      <Text
        role="heading"
        size={titleSize}
        weight={align === 'start' ? 'bold' : 'semibold'}
        align={align}
        maxScale={MAX_HEADER_SCALE}
        numberOfLines={2}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text size={13} color="muted" align={align} maxScale={MAX_HEADER_SCALE} numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

export function TabHeader({ actions, ...text }: HeaderProps): ReactNode {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-2">
      <HeaderText {...text} titleSize={24} align="start" />
      {actions}
    </View>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** Shows a close button instead of the back arrow. */
  isModal?: boolean;
  onBack?(): void;
}

export function StackHeader({
  actions,
  isModal = false,
  onBack = goBack,
  ...text
}: StackHeaderProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <IconButton
        icon={isModal ? 'x' : 'arrow-left'}
        accessibilityLabel={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack}
      />
      <HeaderText {...text} titleSize={16} align="center" />
      <View className="min-w-[44px] flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}
