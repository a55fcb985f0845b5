import { Stack } from 'expo-router';
import { Portal } from 'react-native-paper';

import { ModalBackground } from '@/components/common/ModalLayer';
import { CallOutcomePrompt } from '@/components/leads/followUp/CallOutcomePrompt';
import { NotificationEffects } from '@/components/notifications/NotificationEffects';
import { UpdatePrompt } from '@/components/session/UpdatePrompt';
import { PickerRecovery } from '@/components/visits/PickerRecovery';
import { WorkspaceProvider } from '@/context/WorkspaceContext';
import { useSession } from '@/hooks/useApp';

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  const workspace = useSession((session) => session.workspace);
  if (!workspace) return null;
  return (
    <WorkspaceProvider workspace={workspace}>
      <Portal.Host>
        <ModalBackground>
          <Stack screenOptions={{ headerShown: false }} />
        </ModalBackground>
        <CallOutcomePrompt />
        <NotificationEffects />
        <PickerRecovery />
        <UpdatePrompt />
      </Portal.Host>
    </WorkspaceProvider>
  );
}
