import { createContext, type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { areRangesOverlapping, getCenteringDistance } from './transcriptScroll';

/** Scrolls a paragraph of the transcript into view. */
export const RevealParagraphContext = createContext<
  ((paragraph: View, index: number) => void) | null
>(null);

type TranscriptScrollViewProps = PropsWithChildren<{
  /** The height of a bar that overlays the top of the scroll view. */
  coveredTopHeight?: number;
  onScroll?: ScrollViewProps['onScroll'];
}>;

/**
 * A scroll view that centres the spoken paragraph of a transcript inside it. After the user has
 * scrolled away, it follows again once a spoken paragraph is in view or the story restarts.
 */
export function TranscriptScrollView({
  coveredTopHeight = 0,
  onScroll,
  children,
}: TranscriptScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);
  const isDraggingRef = useRef(false);
  const isFollowingRef = useRef(true);

  const revealParagraph = useCallback(
    (paragraph: View, index: number) => {
      if (!contentRef.current || isDraggingRef.current) return;
      paragraph.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const range = { top, height };
        const viewport = {
          top: scrollOffsetRef.current + coveredTopHeight,
          height: viewportHeightRef.current - coveredTopHeight,
        };
        if (index === 0 || areRangesOverlapping(range, viewport)) isFollowingRef.current = true;
        if (!isFollowingRef.current) return;
        const offset = scrollOffsetRef.current + getCenteringDistance(range, viewport);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
      });
    },
    [coveredTopHeight],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="transcript-scroll-view"
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      scrollEventThrottle={32}
      onLayout={({ nativeEvent }) => (viewportHeightRef.current = nativeEvent.layout.height)}
      onScrollBeginDrag={() => {
        isDraggingRef.current = true;
        isFollowingRef.current = false;
      }}
      onScrollEndDrag={() => (isDraggingRef.current = false)}
    >
      <View ref={contentRef} collapsable={false}>
        <RevealParagraphContext value={revealParagraph}>{children}</RevealParagraphContext>
      </View>
    </ScrollView>
  );
}
