import { useInfiniteQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { TrackedEntity } from '@/services/api/customersApi';

export function useHistory(entity: TrackedEntity, recordId: string) {
  const { api } = useWorkspace();
  return useInfiniteQuery({
    queryKey: ['history', entity, recordId],
    queryFn: ({ pageParam: cursor }) => api.listHistory({ entity, recordId, cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
