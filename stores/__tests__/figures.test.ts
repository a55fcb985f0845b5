import { QueryObserver } from '@tanstack/react-query';

import { createMemoryStorage } from '@/dev/testing/memoryStorage';

import { buildFigureQueryKey, createQueryClient, refetchQueries, storeFigure } from '../figures';

test('a figure stored just before a restart is shown, and fetched again', async () => {
  const storage = createMemoryStorage();
  await storeFigure(storage, 'progress', 'stored');
  const queryClient = await createQueryClient(storage);
  const queryKey = buildFigureQueryKey('progress');

  expect(queryClient.getQueryData(queryKey)).toBe('stored');
  await expect(queryClient.fetchQuery({ queryKey, queryFn: async () => 'current' })).resolves.toBe('current');
});

test('a refetch during the first request for a figure sends a second one', async () => {
  const queryClient = await createQueryClient(createMemoryStorage());
  const queryKey = buildFigureQueryKey('progress');
  const queryFn = jest.fn().mockResolvedValueOnce('before the win').mockResolvedValue('after the win');
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => undefined);

  await refetchQueries(queryClient);

  unsubscribe();
  expect(queryClient.getQueryData(queryKey)).toBe('after the win');
});
