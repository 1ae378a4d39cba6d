import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

export function IconBadge({ icon, size = 48 }: { icon: IconName; size?: number }): ReactNode {
  return (
    <View
      className="items-center justify-center bg-accent-tint"
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <Icon name={icon} size={size > 40 ? 22 : 18} color="accent" />
    </View>
  );
}
