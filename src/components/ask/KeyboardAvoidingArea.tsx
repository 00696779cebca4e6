import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

const FILL_STYLE = { flex: 1 };

/**
 * Fills its parent and ends at the top of the keyboard, wherever it is on the screen. Android needs
 * the padding too, because an edge-to-edge window does not resize.
 */
export function KeyboardAvoidingArea({ children }: PropsWithChildren): ReactNode {
  const viewRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);

  function measureTopOffset(): void {
    viewRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTopOffset(pageY));
  }

  return (
    <View
      ref={viewRef}
      testID="keyboard-avoiding-frame"
      style={FILL_STYLE}
      onLayout={measureTopOffset}
    >
      <KeyboardAvoidingView
        testID="keyboard-avoiding-area"
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={FILL_STYLE}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
