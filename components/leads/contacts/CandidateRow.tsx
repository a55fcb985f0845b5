import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import type { LeadCandidate } from '@/services/leadCandidates';
import { joinParts } from '@/utils/text';

interface CandidateRowProps {
  candidate: LeadCandidate;
  isSelected: boolean;
  isImported: boolean;
  onToggle: (candidateId: string) => void;
}

export const CandidateRow = memo(function CandidateRow({
  candidate,
  isSelected,
  isImported,
  onToggle,
}: CandidateRowProps) {
  const { t } = useTranslation();
  const { name, company, phone, email } = candidate.values;
  return (
    <Touchable
      feedback="surface"
      role="checkbox"
      aria-checked={isSelected}
      disabled={isImported}
      onPress={() => onToggle(candidate.id)}
      className={`border-b border-border px-4 py-2 ${isSelected ? 'bg-blueTint' : 'bg-card'}`}
    >
      <Row
        title={name}
        subtitle={joinParts(company, phone || email)}
        leading={<Avatar name={name} />}
        trailing={
          isImported ? (
            <Pill tone="slate" label={t('leads.contacts.alreadyImported')} />
          ) : (
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'blue' : 'inputBorder'}
            />
          )
        }
      />
    </Touchable>
  );
});
