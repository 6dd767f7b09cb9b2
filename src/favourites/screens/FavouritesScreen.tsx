import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/api/session';
import { openSignIn } from '@/auth/guard';
import { FavouriteList } from '@/favourites/components/FavouriteList';
import { exportFavouritesAsGpx } from '@/favourites/gpxExport';
import { useSortedFavourites } from '@/favourites/hooks/useSortedFavourites';
import { SyncIndicator } from '@/sync/components/SyncIndicator';
import { Button, EmptyState, TabScreen } from '@/ui';

export function FavouritesScreen() {
  const { t } = useTranslation('favourites');
  const user = useSessionUser();
  const favourites = useSortedFavourites();

  // A member whose token has expired keeps their stored favourites.
  if (!user && favourites.length === 0) {
    return (
      <TabScreen title={t('title')}>
        <EmptyState
          icon="heart-outline"
          title={t('guest.title')}
          message={t('guest.message')}
          action={{ label: t('guest.action'), onPress: openSignIn }}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t('title')}
      isScrollable={false}
      header={<SyncIndicator />}
      trailing={
        favourites.length > 0 && (
          <Button
            label={t('export.short')}
            aria-label={t('export.all')}
            icon="export-variant"
            variant="tint"
            size="small"
            onPress={() => exportFavouritesAsGpx(favourites.map(({ place }) => place))}
          />
        )
      }
    >
      <FavouriteList favourites={favourites} />
    </TabScreen>
  );
}
