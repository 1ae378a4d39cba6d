import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RibbonMoveOffer } from '@/components/library/RibbonMoveOffer';
import { AudioBar } from '@/components/listen/AudioBar';
import { Button } from '@/components/ui/Button';
import { usePlayingAyahId } from '@/hooks/listen/usePlayingAyahId';
import { useReaderChrome } from '@/hooks/mushaf/useReaderChrome';
import { useReaderPage } from '@/hooks/mushaf/useReaderPage';
import { useSavedReadingPosition } from '@/hooks/mushaf/useReadingPosition';
import { useElementSize, type Size } from '@/hooks/useElementSize';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useLocale } from '@/providers/LanguageProvider';
import { usePreference } from '@/providers/ServicesProvider';
import { getDestinationPage, type Destination } from '@/src/core/domain/quran/parseDestination';
import { getAyahPage, getAyahReference } from '@/src/core/domain/quran/quranIndex';
import type { AyahReference } from '@/src/core/domain/quran/types';

import { AyahSheet } from '../AyahSheet';
import { JumpSheet } from '../JumpSheet';
import { PagePager } from '../PagePager';
import { LargeTextOffer } from './LargeTextOffer';
import { PageScroller } from './PageScroller';
import { ReaderPage, type Highlight } from './ReaderPage';
import { BottomToolbar, TopToolbar } from './toolbars';

interface ReaderProps {
  initialPage: number;
  /** The ayah that the reader was opened to show. Such a visit starts as a glance. */
  initialHighlight?: Highlight;
}

export function Reader({ initialPage, initialHighlight }: ReaderProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const readMode = usePreference('readMode');
  const pageStyle = usePreference('pageStyle');
  const [viewport, handleViewportLayout] = useElementSize();
  const { isFocusMode, isStatusBarHidden, areControlsVisible, toggleControls, hideControls, setFocusMode } =
    useReaderChrome();
  const playingAyahId = usePlayingAyahId();
  const [page, setPage] = useReaderPage(initialPage, playingAyahId);
  const [selection, setSelection] = useState<Highlight | null>(null);
  const [linkHighlight, setLinkHighlight] = useState(initialHighlight);
  const [isJumpOpen, setIsJumpOpen] = useState(false);
  const playingHighlight = useMemo(
    () => (playingAyahId === null ? null : { reference: getAyahReference(playingAyahId) }),
    [playingAyahId],
  );

  useScreenAwake();
  useSavedReadingPosition(page, initialHighlight ? initialPage : null);

  const selectAyah = useCallback((reference: AyahReference) => {
    void impactAsync(ImpactFeedbackStyle.Light);
    setLinkHighlight(undefined);
    setSelection({ reference });
  }, []);

  function turnPage(nextPage: number): void {
    setPage(nextPage);
    hideControls();
  }

  function jumpTo(destination: Destination): void {
    setIsJumpOpen(false);
    setLinkHighlight(destination.kind === 'ayah' ? { reference: destination.reference } : undefined);
    setPage(getDestinationPage(destination));
  }

  function renderPages({ width, height }: Size): ReactNode {
    const highlights = [selection, playingHighlight, linkHighlight].filter((highlight) => !!highlight);
    const renderPage = (pageNumber: number): ReactNode => (
      <ReaderPage
        page={pageNumber}
        width={width}
        height={readMode === 'paged' ? height : undefined}
        hasMargins={!isFocusMode}
        highlight={highlights.find(({ reference }) => getAyahPage(reference) === pageNumber)}
        onPress={toggleControls}
        onSelectAyah={selectAyah}
      />
    );
    if (readMode === 'paged')
      return <PagePager page={page} width={width} onPageChange={turnPage} renderPage={renderPage} />;
    // Each of these changes the height of every page, so the list restarts at the current one.
    return (
      <PageScroller
        key={`${width} ${pageStyle} ${isFocusMode}`}
        page={page}
        onPageChange={turnPage}
        renderPage={renderPage}
      />
    );
  }

  return (
    <View
      className="flex-1 bg-paper"
      style={{
        paddingTop: Math.max(insets.top, 4),
        paddingBottom: Math.max(insets.bottom, 4),
        paddingHorizontal: Math.max(insets.left, insets.right),
      }}
    >
      {isStatusBarHidden && <StatusBar hidden />}
      <View className="flex-1">
        <View testID="reader-viewport" className="flex-1" onLayout={handleViewportLayout}>
          {viewport && renderPages(viewport)}
        </View>
        {areControlsVisible && !isFocusMode && (
          <>
            <TopToolbar page={page} onJump={() => setIsJumpOpen(true)} onFocus={() => setFocusMode(true)} />
            <BottomToolbar page={page} onPageChange={setPage} />
          </>
        )}
        {areControlsVisible && isFocusMode && (
          <Button
            label={t('mushaf.exitFocus')}
            icon="minimize"
            isCompact
            onPress={() => setFocusMode(false)}
            className="absolute bottom-2 self-center"
          />
        )}
      </View>
      {!isFocusMode && (
        <>
          {areControlsVisible && <LargeTextOffer />}
          <RibbonMoveOffer openedPage={initialPage} currentPage={page} />
          <AudioBar />
        </>
      )}
      <AyahSheet reference={selection?.reference ?? null} onClose={() => setSelection(null)} />
      <JumpSheet isOpen={isJumpOpen} onClose={() => setIsJumpOpen(false)} onSelect={jumpTo} />
    </View>
  );
}
