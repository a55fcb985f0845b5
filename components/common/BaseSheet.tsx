import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, type Tone } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { ModalLayer } from './ModalLayer';
import { useBottomOffset } from './Screen';
import { Text } from './Text';
import { useRevealFocusedInput } from './useRevealFocusedInput';

const TOP_GAP = 24;

/** Text inputs inside a sheet must tell it about the keyboard. */
export const IsInSheetContext = createContext(false);

export interface BaseSheetProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onClose: () => void;
  /** When set, a swipe does nothing, and the backdrop and the back button call this instead of closing. */
  onDismissAttempt?: () => void;
  children: ReactNode;
}

// The library's own background and handle present themselves to screen readers as sliders, in English.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View pointerEvents="none" style={style} />;
}

function SheetHandle() {
  return (
    <View className="items-center p-2.5">
      <View className="h-1 w-9 rounded-full bg-border" />
    </View>
  );
}

function SheetPanel({
  title,
  subtitle,
  icon,
  tone = 'blue',
  onClose,
  onDismissAttempt,
  children,
}: BaseSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const topInset = useSafeAreaInsets().top + TOP_GAP;
  const sheetRef = useRef<BottomSheet>(null);
  const { scrollViewRef, contentRef, revealFocusedInput } = useRevealFocusedInput();

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={onDismissAttempt ? 0 : 'close'}
        onPress={onDismissAttempt ?? Keyboard.dismiss}
        accessibilityLabel={t('common.close')}
        // The library replaces an empty hint with an English one.
        accessibilityHint=" "
        style={[props.style, { backgroundColor: colors.scrim }]}
      />
    ),
    [colors, onDismissAttempt, t],
  );

  return (
    <ModalLayer onRequestClose={onDismissAttempt ?? (() => sheetRef.current?.close())}>
      <BottomSheet
        ref={sheetRef}
        // Otherwise iOS presents the whole sheet as one element.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        topInset={topInset}
        maxDynamicContentSize={useWindowDimensions().height - topInset}
        enablePanDownToClose={!onDismissAttempt}
        keyboardBlurBehavior="restore"
        backdropComponent={renderBackdrop}
        backgroundStyle={{ backgroundColor: colors.card, borderRadius: RADII.sheet }}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedInput}
        >
          <View
            ref={contentRef}
            role="dialog"
            aria-label={title}
            className="gap-3 px-4"
            style={{ paddingBottom: useBottomOffset() + 8 }}
          >
            <View className="flex-row items-center gap-2.5">
              {icon && <IconSquare icon={icon} tone={tone} />}
              <View className="flex-1">
                <Text variant="section" role="heading">
                  {title}
                </Text>
                {Boolean(subtitle) && (
                  <Text variant="meta" color="muted" numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </View>
            </View>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

/** `Sheet` without the question about unsaved input. */
export function BaseSheet(props: BaseSheetProps) {
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}
