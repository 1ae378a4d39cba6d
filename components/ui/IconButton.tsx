import type { ReactNode } from 'react';

import type { ColorToken } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { background: 'bg-surface', color: 'foreground' },
  control: { background: 'bg-control', color: 'foreground' },
  tinted: { background: 'bg-accent-tint', color: 'accent' },
  primary: { background: 'bg-accent', color: 'onAccent' },
  plain: { background: '', color: 'foreground' },
} satisfies Record<string, { background: string; color: ColorToken }>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  size?: number;
  isDisabled?: boolean;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  color,
  size = 44,
  isDisabled,
  isSelected,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${VARIANTS[variant].background}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={color ?? VARIANTS[variant].color} />
    </Touchable>
  );
}
