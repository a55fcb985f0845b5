import { RoleGuard } from '@/components/common/RoleGuard';
import { HandoverScreen } from '@/components/reassignment/HandoverScreen';

export default function HandoverRoute() {
  return (
    <RoleGuard minimumRole="manager">
      <HandoverScreen />
    </RoleGuard>
  );
}
