import { Hero } from '@/components/common/Hero';
import { useAssigneeName } from '@/hooks/useAssigneeName';
import { useFormat } from '@/hooks/useFormat';
import type { RecordListResult } from '@/hooks/useRecordList';
import type { DashboardParams } from '@/services/api/targetsApi';
import { joinParts } from '@/utils/text';

interface DashboardHeroProps {
  title: string;
  params: DashboardParams;
  /** Follows the name of the scope in the subtitle. */
  detail?: string;
  list: Pick<RecordListResult<unknown>, 'records' | 'isPartial'>;
}

export function DashboardHero({ title, params, detail, list }: DashboardHeroProps) {
  const { formatNumber } = useFormat();
  const name = useAssigneeName(params.ownerId ?? params.territoryId);
  const count = list.isPartial || list.records.length === 0 ? undefined : formatNumber(list.records.length);
  return <Hero title={title} subtitle={joinParts(name, detail)} count={count} />;
}
