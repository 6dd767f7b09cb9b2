import { queryClient } from '@/api/queryClient';

/** Refetches every read that can hold a blocked member's content. */
export function invalidateMemberQueries(): void {
  void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.isPublic });
}

/** Hiding an item also changes public reads, such as a place's rating and cover photo. */
export function invalidateAllQueries(): void {
  void queryClient.invalidateQueries();
}
