import { useTranslation } from 'react-i18next';

import { OutcomeSheet } from '@/components/activities/OutcomeSheet';
import { useLogFollowUp } from '@/hooks/useLogFollowUp';
import type { FollowUpTarget } from '@/services/dialedCalls';
import { joinParts } from '@/utils/text';

interface FollowUpSheetProps {
  target: FollowUpTarget;
  /** Set after a dialled call: the sheet then asks how that call went. */
  dialedAt?: string;
  onClose: () => void;
}

export function FollowUpSheet({ target, dialedAt, onClose }: FollowUpSheetProps) {
  const { t } = useTranslation();
  const logFollowUp = useLogFollowUp(target, dialedAt);
  const variantProps = dialedAt
    ? { saveLabel: t('leads.followUp.saveCall'), cancelLabel: t('leads.followUp.skip') }
    : { saveLabel: t('common.save'), title: t('leads.followUp.log'), canChooseType: true };
  return (
    <OutcomeSheet
      type="call"
      subtitle={joinParts(target.name, target.description)}
      onSave={logFollowUp}
      onClose={onClose}
      {...variantProps}
    />
  );
}
