import { createContext, type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

/** Scrolls a paragraph of the transcript into view. */
export const RevealParagraphContext = createContext<((paragraph: View) => void) | null>(null);

type TranscriptScrollViewProps = PropsWithChildren<{
  /** The height of a bar that overlays the top of the scroll view. */
  coveredTopHeight?: number;
  onScroll?: ScrollViewProps['onScroll'];
}>;

/** A scroll view that centres the spoken paragraph of a transcript inside it. */
export function TranscriptScrollView({
  coveredTopHeight = 0,
  onScroll,
  children,
}: TranscriptScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const isDraggingRef = useRef(false);

  const revealParagraph = useCallback(
    (paragraph: View) => {
      if (!contentRef.current || isDraggingRef.current) return;
      paragraph.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const spareHeight = Math.max(0, viewportHeightRef.current - coveredTopHeight - height);
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top - coveredTopHeight - spareHeight / 2),
        });
      });
    },
    [coveredTopHeight],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={onScroll}
      scrollEventThrottle={32}
      onLayout={({ nativeEvent }) => (viewportHeightRef.current = nativeEvent.layout.height)}
      onScrollBeginDrag={() => (isDraggingRef.current = true)}
      onScrollEndDrag={() => (isDraggingRef.current = false)}
    >
      <View ref={contentRef} collapsable={false}>
        <RevealParagraphContext value={revealParagraph}>{children}</RevealParagraphContext>
      </View>
    </ScrollView>
  );
}
