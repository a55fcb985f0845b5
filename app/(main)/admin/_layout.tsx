import { Stack } from 'expo-router';

import { RoleGuard } from '@/components/common/RoleGuard';

export default function AdminLayout() {
  return (
    <RoleGuard minimumRole="admin">
      <Stack screenOptions={{ headerShown: false }} />
    </RoleGuard>
  );
}
