import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { clampColumnIndex, type BoardGeometry } from '@/utils/boardGeometry';

/** ScrollView props that keep the scroll position and `visibleIndex` in step, whichever changes first. */
export function useColumnScroll(geometry: BoardGeometry, onScrollToColumn: (columnIndex: number) => void) {
  const { visibleIndex, columnStride } = geometry;
  const ref = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const scrolledIndexRef = useRef(0);
  // Scroll events can run ahead of renders. An index that a scroll reported must not start another scroll.
  const reportedIndexesRef = useRef<number[]>([]);

  useEffect(() => {
    const reportedIndexes = reportedIndexesRef.current;
    const position = reportedIndexes.indexOf(visibleIndex);
    reportedIndexesRef.current = position < 0 ? [] : reportedIndexes.slice(position + 1);
    if (position < 0) ref.current?.scrollTo({ x: visibleIndex * columnStride, animated });
  }, [visibleIndex, columnStride, animated]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const columnIndex = clampColumnIndex(geometry, Math.round(nativeEvent.contentOffset.x / columnStride));
    if (columnIndex === scrolledIndexRef.current) return;
    scrolledIndexRef.current = columnIndex;
    reportedIndexesRef.current.push(columnIndex);
    onScrollToColumn(columnIndex);
  }

  const onContentSizeChange = () =>
    ref.current?.scrollTo({ x: visibleIndex * columnStride, animated: false });
  return { ref, onScroll, onContentSizeChange, scrollEventThrottle: 32 };
}
