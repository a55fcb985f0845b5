import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowUpChips } from '@/components/activities/FollowUpChips';
import { Sheet } from '@/components/common/Sheet';
import { SheetActions } from '@/components/common/SheetActions';
import { useAction } from '@/hooks/useAction';
import { useActivityText } from '@/hooks/useActivityText';
import { useActivityWriter } from '@/hooks/useActivityWriter';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import type { Activity } from '@/services/api/types';
import { getParentName } from '@/utils/activities';
import { joinParts, truncateName } from '@/utils/text';

interface CheckOutSheetProps {
  visit: Activity;
  result: string;
  onClose: () => void;
}

export function CheckOutSheet({ visit, result, onClose }: CheckOutSheetProps) {
  const { t } = useTranslation();
  const { formatVisitDuration } = useActivityText();
  const { checkOut } = useActivityWriter();
  const nowMs = useCurrentMinute();
  const [followUpAt, setFollowUpAt] = useState<string | null>(null);
  const saving = useAction(() => checkOut(visit, result, followUpAt).then(onClose));
  return (
    <Sheet
      title={t('visits.checkOut')}
      subtitle={joinParts(
        truncateName(getParentName(visit) || visit.subject),
        visit.checkInAt && formatVisitDuration(visit.checkInAt, nowMs),
      )}
      icon="exit"
      tone="green"
      onClose={onClose}
    >
      <FollowUpChips value={followUpAt} onChange={setFollowUpAt} />
      <SheetActions
        label={t('visits.save')}
        isLoading={saving.isRunning}
        onPress={saving.run}
        onCancel={onClose}
      />
    </Sheet>
  );
}
