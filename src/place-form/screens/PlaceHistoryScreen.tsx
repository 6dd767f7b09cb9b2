import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, unwrapResponse } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { getQueryView } from '@/api/queryView';
import { openAsMember } from '@/auth/guard';
import { PlaceNotFound } from '@/place-form/components/PlaceNotFound';
import { EditCard, type PlaceEdit } from '@/place-form/history/EditCard';
import { usePlace } from '@/places/hooks/usePlace';
import { getPlaceEditsQueryKey, isServerId } from '@/places/queries';
import {
  ContentState,
  EmptyState,
  PagedList,
  SkeletonCards,
  spacing,
  StackScreen,
  StoredDataNotice,
} from '@/ui';

interface PlaceHistoryScreenProps {
  /** Drawn at the bottom of each edit. */
  renderEditAction?: (edit: PlaceEdit) => ReactNode;
}

function usePlaceEdits(placeId: string) {
  return useInfiniteQuery({
    queryKey: getPlaceEditsQueryKey(placeId),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/places/{place_id}/edits', {
          params: { path: { place_id: placeId }, query: { cursor } },
          signal,
        }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isServerId(placeId),
  });
}

export function PlaceHistoryScreen({ renderEditAction }: PlaceHistoryScreenProps) {
  const { t } = useTranslation('placeForm');
  const params = useLocalSearchParams<{ placeId: string }>();
  const { place, status: placeStatus } = usePlace(params.placeId);
  const placeId = place?.id ?? params.placeId;
  const query = usePlaceEdits(placeId);
  const view = getQueryView(query);
  const edits = query.data?.pages.flatMap((page) => page.items) ?? [];
  const isOnline = useIsOnline();

  const emptyHistory = (
    <ContentState
      status={view.status === 'data' || place?.isPending ? 'empty' : view.status}
      skeleton={<SkeletonCards />}
      onRetry={query.refetch}
      empty={
        <EmptyState
          icon="history"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{
            label: t('edit.title'),
            icon: 'pencil-outline',
            onPress: () => openAsMember(`/places/${placeId}/edit`),
          }}
        />
      }
    />
  );

  return (
    <StackScreen
      title={t('history.title')}
      subtitle={place?.name}
      fallbackHref={`/places/${placeId}`}
      isScrollable={false}
      header={
        !isOnline && view.status === 'data' && <StoredDataNotice updatedAt={view.fetchedAt} />
      }
    >
      <PagedList
        data={edits}
        keyExtractor={(edit) => edit.id}
        renderItem={({ item }) => <EditCard edit={item} action={renderEditAction?.(item)} />}
        gap={spacing.md}
        // The cards may hold no control, so a keyboard needs the list itself to scroll it.
        tabIndex={0}
        hasNextPage={query.hasNextPage}
        isFetchingNextPage={query.isFetchingNextPage}
        isFetchNextPageError={query.isFetchNextPageError}
        onLoadMore={query.fetchNextPage}
        ListEmptyComponent={placeStatus === 'notFound' ? <PlaceNotFound /> : emptyHistory}
      />
    </StackScreen>
  );
}
