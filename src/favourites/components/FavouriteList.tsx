import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { getContentStatus } from '@/api/queryView';
import { FavouriteRow } from '@/favourites/components/FavouriteRow';
import {
  type Favourite,
  useFavourites,
  useFavouritesQuery,
} from '@/favourites/hooks/useFavourites';
import { useBoatPosition } from '@/places/boat/store';
import {
  ContentState,
  EmptyState,
  ListGroupItem,
  PagedList,
  spacing,
  StoredDataNotice,
  Text,
} from '@/ui';

export function FavouriteList({ favourites }: { favourites: Favourite[] }) {
  const { t } = useTranslation('favourites');
  const query = useFavouritesQuery();
  const { fetchedAt } = useFavourites();
  const boatPosition = useBoatPosition();
  const isOnline = useIsOnline();
  const refetch = async () => isOnline && query.refetch();

  return (
    <PagedList
      data={favourites}
      extraData={boatPosition}
      keyExtractor={({ place }) => place.id}
      onRefresh={refetch}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === favourites.length - 1}>
          <FavouriteRow favourite={item} origin={boatPosition} />
        </ListGroupItem>
      )}
      ListEmptyComponent={
        <ContentState
          status={fetchedAt === null ? getContentStatus(query, true) : 'empty'}
          offlineMessage={t('offline')}
          onRetry={query.refetch}
          empty={
            <EmptyState
              icon="heart-outline"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: () => router.navigate('/') }}
            />
          }
        />
      }
      ListFooterComponent={
        favourites.length > 0 ? (
          <View style={styles.footer}>
            <Text variant="caption" color="textSecondary" align="center">
              {fetchedAt === null ? t('incomplete') : t('count', { count: favourites.length })}
              {!boatPosition && `\n${t('noPosition')}`}
            </Text>
            {!isOnline && fetchedAt !== null && <StoredDataNotice updatedAt={fetchedAt} />}
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.lg },
});
