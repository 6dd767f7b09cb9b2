import { useFocusEffect } from 'expo-router';

import { queryClient } from '@/api/queryClient';
import { CONTRIBUTIONS_QUERY_KEY } from '@/profile/queries';

function refreshContributions(): void {
  void queryClient.invalidateQueries(
    { queryKey: CONTRIBUTIONS_QUERY_KEY },
    { cancelRefetch: false },
  );
}

/** Refetches on focus, since content is written and deleted while this screen stays mounted. */
export function useContributionsRefresh(): void {
  useFocusEffect(refreshContributions);
}
