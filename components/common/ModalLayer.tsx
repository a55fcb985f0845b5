import { useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** `layerIds` are the open layers, bottom first. */
const useLayerStore = create(() => ({ layerIds: [] as string[], hasScreenReader: false }));

function registerLayer(layerId: string): () => void {
  useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
  void AccessibilityInfo.isScreenReaderEnabled().then((hasScreenReader) =>
    useLayerStore.setState({ hasScreenReader }),
  );
  return () =>
    useLayerStore.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
}

export function useHasOpenLayer(): boolean {
  return useLayerStore(({ layerIds }) => layerIds.length > 0);
}

// `aria-modal` works only in a browser, so VoiceOver and TalkBack need the covered views hidden.
function getCoverProps(isCovered: boolean): ViewProps {
  return {
    // Otherwise a change of these props would move the children to another native parent.
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

interface ModalLayerProps {
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the screen from inside a Portal, and keeps the back button and screen readers to itself. */
export function ModalLayer({ onRequestClose, children }: ModalLayerProps) {
  const layerId = useId();
  const isCovered = useLayerStore(
    ({ layerIds, hasScreenReader }) => hasScreenReader && layerIds.slice(0, -1).includes(layerId),
  );
  useEffect(() => registerLayer(layerId), [layerId]);

  const handleBackButton = useEffectEvent(() => {
    onRequestClose();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackButton());
    return () => subscription.remove();
  }, []);

  return (
    <View
      aria-modal
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onRequestClose}
      {...getCoverProps(isCovered)}
    >
      {children}
    </View>
  );
}

/** Content that screen readers skip while a ModalLayer is open. */
export function ModalBackground({ children }: { children: ReactNode }) {
  const isCovered = useLayerStore(({ layerIds, hasScreenReader }) => hasScreenReader && layerIds.length > 0);
  return (
    <View className="flex-1" {...getCoverProps(isCovered)}>
      {children}
    </View>
  );
}
