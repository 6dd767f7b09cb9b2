import { queryClient } from '@/api/queryClient';

/** Refetches every read that can hold hidden or blocked content. */
export function invalidateMemberQueries(): void {
  void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.isPublic });
}
