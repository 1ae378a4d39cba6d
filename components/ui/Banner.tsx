import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { background: 'bg-accent-tint', color: 'accent', icon: 'info' },
  warning: { background: 'bg-warning-tint', color: 'warning', icon: 'alert-triangle' },
  error: { background: 'bg-error-tint', color: 'error', icon: 'alert-circle' },
} satisfies Record<string, { background: string; color: ColorToken; icon: IconName }>;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
}

export function Banner({ tone = 'info', icon, title, message, action }: BannerProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <View
      aria-live="polite"
      className={`flex-row gap-3 rounded-control px-4 pt-3 ${action ? '' : 'pb-3'} ${background}`}
    >
      <View className="pt-0.5">
        <Icon name={icon ?? TONES[tone].icon} size={18} color={color} />
      </View>
      <View className="flex-1">
        {title ? (
          <Text size={14} weight="semibold">
            {title}
          </Text>
        ) : null}
        <Text size={14}>{message}</Text>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => action.onPress()}
            className="justify-center self-start"
          >
            <Text size={14} weight="semibold" color={color}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
