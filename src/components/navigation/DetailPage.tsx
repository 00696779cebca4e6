import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTROL_FONT_SCALE } from '@/design-system/tokens';
import { Typography } from '@/design-system/Typography';

import { BackButton } from './BackButton';
import { StoryBar } from '../story/StoryBar';
import { TranscriptScrollView } from '../story/TranscriptScrollView';

const TOP_BAR_HEIGHT = 68;
/** A title with more characters than this would wrap at the full size. */
const MAX_SHORT_TITLE_LENGTH = 20;

type DetailPageProps = PropsWithChildren<{
  title: string;
  /** Runs to the screen's edges, under the status bar and the buttons. */
  header: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
}>;

/** The frame of a photo-led screen. Its top bar turns solid once the header has scrolled away. */
export function DetailPage({
  title,
  header,
  actions,
  footer,
  children,
}: DetailPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(Infinity);
  const [isPastHeader, setIsPastHeader] = useState(false);
  const topBarBottom = insets.top + TOP_BAR_HEIGHT;
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      <View
        pointerEvents={isPastHeader ? 'auto' : 'box-none'}
        className={`absolute inset-x-0 z-10 flex-row items-center gap-3 px-margin ${isPastHeader ? 'bg-background' : 'bg-transparent'}`}
        style={{ height: topBarBottom, paddingTop: insets.top }}
      >
        <BackButton isOverPhoto={!isPastHeader} />
        <View aria-hidden pointerEvents="none" className="flex-1">
          {isPastHeader && (
            <Typography
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {title}
            </Typography>
          )}
        </View>
        {actions}
      </View>
      <TranscriptScrollView
        coveredTopHeight={topBarBottom}
        onScroll={({ nativeEvent }) =>
          setIsPastHeader(nativeEvent.contentOffset.y > headerHeight - topBarBottom)
        }
      >
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
        <View className="px-margin pb-8 pt-3">
          <Typography
            accessibilityRole="header"
            variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'longTitle' : 'title'}
          >
            {title}
          </Typography>
          {children}
        </View>
      </TranscriptScrollView>
      <StoryBar />
      {footer && <View className="border-t border-line px-margin py-3">{footer}</View>}
    </View>
  );
}
