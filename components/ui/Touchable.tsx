import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a 44-point target, and pressed and disabled states. */
export function Touchable({
  role = 'button',
  disabled,
  className = '',
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`active:opacity-70 ${className}`}
      style={[{ minHeight: 44, minWidth: 44 }, disabled && { opacity: 0.45 }, style]}
      {...props}
    />
  );
}
