import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { TextInput, type LayoutChangeEvent, type View } from 'react-native';

/** Room for a hint and a row of buttons. */
const MARGIN_BELOW_INPUT = 96;

/** The keyboard shortens a tall sheet, and iOS leaves the focused input below its visible part. */
export function useRevealFocusedInput() {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const hiddenHeight = top + height + MARGIN_BELOW_INPUT - layout.height;
        if (hiddenHeight > 0)
          scrollViewRef.current?.scrollTo({ y: Math.min(hiddenHeight, top), animated: false });
      },
    );
  }

  return { scrollViewRef, contentRef, revealFocusedInput };
}
