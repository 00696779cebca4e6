import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type {
  ReorderableListProps,
  ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { SavedItem } from '@/domain/collections';

export const DRAG_DELAY_MS = 350;

/** The pan starts just after a row's long press, which leaves scrolling and swipe-back alone. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

/** Longer than the list's drop animation of 200 ms, at the end of which it calls `onReorder`. */
const REORDER_TIMEOUT_MS = 350;

type DragProps = Pick<
  ReorderableListProps<SavedItem>,
  'keyExtractor' | 'onDragEnd' | 'onReorder' | 'panGesture'
>;

/**
 * Returns the list props that call `onMove` once for each drag. react-native-reorderable-list 0.18
 * omits `onReorder` when a row is released exactly on its new offset, so a timeout completes that
 * drop, and new keys remount the rows to discard their drag offsets.
 */
export function useDragProps(onMove: (fromIndex: number, toIndex: number) => void): DragProps {
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));
  const [keyVersion, setKeyVersion] = useState(0);
  const isDropPendingRef = useRef(false);

  function completeDrop({ from, to }: ReorderableListReorderEvent): void {
    if (!isDropPendingRef.current) return;
    isDropPendingRef.current = false;
    onMove(from, to);
  }

  function startDrop(drop: ReorderableListReorderEvent): void {
    isDropPendingRef.current = drop.from !== drop.to;
    setTimeout(() => {
      if (isDropPendingRef.current) setKeyVersion((version) => version + 1);
      completeDrop(drop);
    }, REORDER_TIMEOUT_MS);
  }

  return {
    panGesture,
    keyExtractor: ({ placeId }) => `${placeId}:${keyVersion}`,
    onReorder: completeDrop,
    onDragEnd: (drop) => {
      'worklet';
      scheduleOnRN(startDrop, drop);
    },
  };
}
