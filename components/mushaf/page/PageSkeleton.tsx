import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LoadingView } from '@/components/ui/LoadingView';
import { LINES_PER_PAGE } from '@/src/core/domain/mushaf/layoutPage';

export function PageSkeleton({ height }: { height: number }): ReactNode {
  return (
    <LoadingView className="justify-around px-3" style={{ height }}>
      {Array.from({ length: LINES_PER_PAGE }, (_, index) => (
        <View key={index} className="h-3 rounded-full bg-ornament-fill opacity-60" />
      ))}
    </LoadingView>
  );
}
