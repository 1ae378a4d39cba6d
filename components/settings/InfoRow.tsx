import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';

type InfoRowProps = PropsWithChildren<{ icon: IconName; title: string; body: string }>;

/** A titled paragraph inside a `Section`. */
export function InfoRow({ icon, title, body, children }: InfoRowProps): ReactNode {
  return (
    <View className={`gap-3 py-3 ${useLargeText() ? '' : 'flex-row'}`}>
      <IconBadge icon={icon} size={36} />
      <View className="shrink grow gap-0.5">
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        <Text size={14} color="muted">
          {body}
        </Text>
        {children}
      </View>
    </View>
  );
}
