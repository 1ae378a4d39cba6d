import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'onAccent' },
  tinted: { background: 'bg-accent-tint', color: 'accent' },
  neutral: { background: 'bg-track', color: 'foreground' },
  plain: { background: '', color: 'accent' },
  destructive: { background: 'bg-error-tint', color: 'error' },
} satisfies Record<string, { background: string; color: ColorToken }>;

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  /** Replaces `label` for screen readers when the visible text needs its context. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${isCompact ? 'px-4' : 'px-5'} ${background} ${className}`}
      style={{ minHeight: isCompact ? 44 : 52 }}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text size={isCompact ? 14 : 16} weight="semibold" color={color} align="center" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
