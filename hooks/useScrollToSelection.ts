import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const LEADING_MARGIN = 140;

/** Keeps the selected item of a horizontal ScrollView in view. Each item reports its layout. */
export function useScrollToSelection(selectedValue: string | null) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<Partial<Record<string, LayoutRectangle>>>({});
  const selectedOffset = layouts[selectedValue ?? '']?.x;
  const animated = !useReducedMotion();

  useEffect(() => {
    if (selectedOffset !== undefined)
      scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_MARGIN), animated });
  }, [selectedOffset, animated]);

  function recordLayout(value: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    setLayouts((previousLayouts) => ({ ...previousLayouts, [value]: layout }));
  }

  return { scrollViewRef, layouts, recordLayout };
}
