import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLargeText } from '@/hooks/useLargeText';

interface ControlButtonProps {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A button of the control bar. Three share one row, so large text replaces the icon and grows only a little. */
export function ControlButton({
  label,
  icon,
  isPrimary = false,
  isDisabled,
  onPress,
}: ControlButtonProps): ReactNode {
  const isLargeText = useLargeText();
  const color = isPrimary ? 'onAccent' : 'accent';
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-1 flex-row items-center justify-center gap-1.5 rounded-control px-1.5 ${isPrimary ? 'bg-accent' : 'bg-accent-tint'}`}
      style={{ minHeight: 48 }}
    >
      {!isLargeText && <Icon name={icon} size={18} color={color} />}
      <Text size={14} weight="semibold" color={color} align="center" maxScale={1.25} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
