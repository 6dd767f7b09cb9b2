import { QueryObserver } from '@tanstack/react-query';

import { queryClient, refetchChangedQueries } from '@/api/queryClient';

test('a change during the first fetch is fetched afterwards', async () => {
  const queryKey = ['replies'];
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  const options = { queryKey, queryFn, meta: { isPersisted: false } };
  const unsubscribe = new QueryObserver(queryClient, options).subscribe(() => {});

  await refetchChangedQueries(queryKey);

  unsubscribe();
  expect(queryClient.getQueryData(queryKey)).toBe('after');
});
