import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useApp';
import { useErrorText } from '@/hooks/useErrorText';
import { RADII, TAB_BAR_HEIGHT } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useBottomOffset } from './Screen';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;

export function SnackbarHost() {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const colors = useColors();
  const message = useAppState((state) => state.snackbar);
  const hideSnackbar = useAppState((state) => state.hideSnackbar);
  const keyboardHeight = useKeyboardState((state) => state.height);
  // Clear of the keyboard, and of the tab bar or a footer.
  const bottom = Math.max(useBottomOffset(), keyboardHeight) + TAB_BAR_HEIGHT;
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
      action={action}
      wrapperStyle={{ bottom, paddingBottom: 0 }}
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
