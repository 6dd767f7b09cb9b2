import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, unwrapResponse } from '@/api/client';
import { getContentStatus } from '@/api/queryView';
import { getDistanceMeters, type Position } from '@/geo';
import { PlaceRow } from '@/places/components/PlaceRow';
import { isServerId } from '@/places/queries';
import { usePlaceSearch } from '@/places/search/usePlaceSearch';
import type { PlaceDetail } from '@/places/types';
import {
  ContentState,
  EmptyState,
  ListGroupItem,
  PagedList,
  SearchField,
  SectionHeader,
  StackScreen,
} from '@/ui';

/** About three nautical miles. */
const NEARBY_DEGREES = 0.05;

function useNearbyPlaces(origin: Position) {
  const { lat, lon } = origin;
  const bbox = [
    lon - NEARBY_DEGREES,
    lat - NEARBY_DEGREES,
    lon + NEARBY_DEGREES,
    lat + NEARBY_DEGREES,
  ].join(',');
  return useQuery({
    queryKey: ['mergeCandidates', bbox],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/places', { params: { query: { bbox } }, signal })),
    select: ({ items }) =>
      [...items].sort((a, b) => getDistanceMeters(origin, a) - getDistanceMeters(origin, b)),
    meta: { isPersisted: false },
  });
}

type Props = { place: PlaceDetail; onSelect(placeId: string): void };

export function CandidatePicker({ place, onSelect }: Props) {
  const { t } = useTranslation('moderation');
  const [searchText, setSearchText] = useState('');
  const search = usePlaceSearch(searchText);
  const nearbyQuery = useNearbyPlaces(place);
  const hasSearchText = searchText.trim() !== '';
  const candidates = (hasSearchText ? search.places : (nearbyQuery.data ?? [])).filter(
    ({ id }) => id !== place.id && isServerId(id),
  );
  const searchStatus = search.isSearching ? 'loading' : search.isComplete ? 'empty' : 'offline';

  return (
    <StackScreen
      title={t('merge.title')}
      subtitle={place.name}
      fallbackHref="/moderation"
      isScrollable={false}
      header={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('merge.search')}
        />
      }
    >
      <PagedList
        data={candidates}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === candidates.length - 1}>
            <PlaceRow
              place={item}

              origin={place}
              onPress={() => onSelect(item.id)}
            />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          candidates.length > 0 ? <SectionHeader title={t('merge.choose')} /> : null
        }
        ListEmptyComponent={
          <ContentState
            status={hasSearchText ? searchStatus : getContentStatus(nearbyQuery, true)}
            offlineMessage={t('offline')}
            onRetry={nearbyQuery.refetch}
            empty={
              <EmptyState
                icon="map-search-outline"
                title={t(hasSearchText ? 'merge.noMatch' : 'merge.noneNearby')}
                message={t('merge.searchHint')}
              />
            }
          />
        }
      />
    </StackScreen>
  );
}
