import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useApp';
import { useErrorText } from '@/hooks/useErrorText';
import { RADII, TAB_BAR_HEIGHT } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useHasOpenLayer } from './ModalLayer';
import { useBottomOffset } from './Screen';
import { MAX_FONT_SCALE } from './Text';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;
const HEADER_ROW_HEIGHT = 60;
const ACTION_PROPS = { contentStyle: { minHeight: 44 }, maxFontSizeMultiplier: MAX_FONT_SCALE };

export function SnackbarHost() {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const message = useAppState((state) => state.snackbar);
  const hideSnackbar = useAppState((state) => state.hideSnackbar);
  const keyboardHeight = useKeyboardState((state) => state.height);
  // Clear of the keyboard, and of the tab bar or a footer.
  const bottom = Math.max(useBottomOffset(), keyboardHeight) + TAB_BAR_HEIGHT;
  // A sheet's fields and buttons are at the bottom.
  const top = useSafeAreaInsets().top + HEADER_ROW_HEIGHT;
  const position = useHasOpenLayer() ? { top } : { bottom };
  const text =
    message && ('text' in message.content ? message.content.text : describeError(message.content.error));
  // Paper's live region speaks only on Android.
  useAnnouncement(Platform.OS === 'ios' && text ? text : undefined);
  if (!message) return null;

  const { id, content, onRetry } = message;
  const action = onRetry ? { label: t('common.retry'), onPress: onRetry } : message.action;
  return (
    <Snackbar
      key={id}
      visible
      onDismiss={hideSnackbar}
      duration={action || 'error' in content ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={action && { ...action, ...ACTION_PROPS }}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Paper ignores the phone's motion setting when it is given a theme.
      theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
      wrapperStyle={{ ...position, paddingBottom: 0 }}
      style={{
        borderRadius: RADII.button,
        borderWidth: 1,
        borderColor: colors.heroBorder,
        marginHorizontal: 12,
      }}
    >
      {text}
    </Snackbar>
  );
}
