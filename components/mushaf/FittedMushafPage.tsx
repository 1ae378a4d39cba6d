import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { calculateNaturalPageHeight } from '@/src/core/domain/mushaf/layoutPage';

import { MushafPage, type MushafPageProps } from './MushafPage';

const MAX_PAGE_WIDTH = 820;
const PAGE_MARGIN = 4;

/** Fifteen lines in less height would be too small to read. */
export const MIN_FITTED_HEIGHT = 380;

export function calculatePageWidth(availableWidth: number): number {
  return Math.min(availableWidth, MAX_PAGE_WIDTH) - 2 * PAGE_MARGIN;
}

/** Fits a page into `width` and `height`. On a phone in landscape the page keeps its width and scrolls. */
export function FittedMushafPage({ width, height, ...props }: MushafPageProps): ReactNode {
  const pageWidth = calculatePageWidth(width);
  const isScrollable = height < MIN_FITTED_HEIGHT;
  return (
    <ScrollView
      scrollEnabled={isScrollable}
      showsVerticalScrollIndicator={false}
      style={{ width, height, flexGrow: 0 }}
      contentContainerStyle={{ alignItems: 'center' }}
    >
      <MushafPage
        {...props}
        width={pageWidth}
        height={isScrollable ? calculateNaturalPageHeight(pageWidth) : height}
      />
    </ScrollView>
  );
}
