import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
}

/** The label, frame and error message around one input. */
export function Field({ label, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View className="gap-1.5">
      <Text size={14} weight="medium" color="muted" aria-hidden>
        {label}
      </Text>
      <View className={`rounded-control border bg-surface ${error ? 'border-error' : 'border-border'}`}>
        {children}
      </View>
      {error ? (
        <Text role="alert" size={13} color="error">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
