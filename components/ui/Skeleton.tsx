import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LoadingView } from './LoadingView';

/** Placeholder rows in the shape of `ListRow`, or of taller cards. */
export function Skeleton({
  rowCount = 6,
  rowHeight = 72,
}: {
  rowCount?: number;
  rowHeight?: number;
}): ReactNode {
  return (
    <LoadingView className="gap-2 overflow-hidden">
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 rounded-row bg-surface p-3"
          style={{ height: rowHeight }}
        >
          <View className="h-12 w-12 rounded-control bg-track opacity-60" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-1/2 rounded-full bg-track" />
            <View className="h-3 w-1/3 rounded-full bg-track opacity-60" />
          </View>
        </View>
      ))}
    </LoadingView>
  );
}
