import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-accent-tint">
        <Icon name={icon} size={26} color="accent" />
      </View>
      <Text role="heading" size={18} weight="semibold" align="center">
        {title}
      </Text>
      <Text size={14} color="muted" align="center" className="max-w-[320px]">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4" />}
    </View>
  );
}
