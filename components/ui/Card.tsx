import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/constants/theme';

import { Touchable, type TouchableProps } from './Touchable';

const CARD_STYLE = { boxShadow: SHADOWS.card };

/** Has no padding of its own: pass it in `className`. */
export function Card({ className = '', style, ...props }: ViewProps): ReactNode {
  return <View className={`rounded-card bg-surface ${className}`} style={[CARD_STYLE, style]} {...props} />;
}

export function TouchableCard({ className = '', style, ...props }: TouchableProps): ReactNode {
  return (
    <Touchable className={`rounded-card bg-surface ${className}`} style={[CARD_STYLE, style]} {...props} />
  );
}
