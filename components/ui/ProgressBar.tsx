import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
  className?: string;
}

export function ProgressBar({ accessibilityLabel, progress, className = '' }: ProgressBarProps): ReactNode {
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={`h-2 flex-row overflow-hidden rounded-full bg-track ${className}`}
    >
      <View className="rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
