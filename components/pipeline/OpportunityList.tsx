import { memo } from 'react';

import type { EmptyStateProps } from '@/components/common/EmptyState';
import { RecordList } from '@/components/common/RecordList';
import { OpportunityCard } from '@/components/opportunities/OpportunityCard';
import { Selectable } from '@/components/reassignment/Selection';
import type { RecordListResult } from '@/hooks/useRecordList';
import { useStartSelection } from '@/hooks/useSelection';
import type { Opportunity } from '@/services/api/types';

type OpenMoveMenu = (opportunity: Opportunity) => void;

interface OpportunityListProps {
  list: RecordListResult<Opportunity>;
  emptyState: EmptyStateProps;
  onClearFilters: (() => void) | undefined;
  onMove: OpenMoveMenu;
}

const ListRow = memo(function ListRow({
  opportunity,
  onMove,
}: {
  opportunity: Opportunity;
  onMove: OpenMoveMenu;
}) {
  const startSelection = useStartSelection(opportunity.id);
  return (
    <Selectable record={opportunity}>
      <OpportunityCard opportunity={opportunity} onMove={onMove} onLongPress={startSelection} />
    </Selectable>
  );
});

export function OpportunityList({ onMove, ...listProps }: OpportunityListProps) {
  return (
    <RecordList
      {...listProps}
      renderItem={(opportunity) => <ListRow opportunity={opportunity} onMove={onMove} />}
    />
  );
}
