import { createMemoryStorage } from '@/dev/testing/memoryStorage';

import { buildFigureQueryKey, createQueryClient, storeFigure } from '../figures';

test('a figure stored just before a restart is shown, and fetched again', async () => {
  const storage = createMemoryStorage();
  await storeFigure(storage, 'progress', 'stored');
  const queryClient = await createQueryClient(storage);
  const queryKey = buildFigureQueryKey('progress');

  expect(queryClient.getQueryData(queryKey)).toBe('stored');
  await expect(queryClient.fetchQuery({ queryKey, queryFn: async () => 'current' })).resolves.toBe('current');
});
