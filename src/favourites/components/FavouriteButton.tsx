import { useTranslation } from 'react-i18next';

import { requireMember } from '@/auth/guard';
import { useFavourites } from '@/favourites/hooks/useFavourites';
import { favouriteWrite } from '@/favourites/writes';
import type { PlaceSummary } from '@/places/types';
import { enqueueWrite } from '@/sync/actions';
import { showUnsavedToast } from '@/sync/feedback';
import { useResolvedId } from '@/sync/hooks/useQueue';
import { FloatingButton, IconButton, playImpactHaptic, showToast } from '@/ui';

interface FavouriteButtonProps {
  place: PlaceSummary;
  variant?: 'plain' | 'floating';
  /** Offers to undo a removal, for a list whose row then disappears. */
  hasUndo?: boolean;
}

export function FavouriteButton({ place, variant = 'plain', hasUndo }: FavouriteButtonProps) {
  const { t } = useTranslation('favourites');
  const placeId = useResolvedId(place.id);
  const isFavourite = useFavourites().byPlaceId.has(placeId);

  function enqueueFavourite(isAdding: boolean) {
    playImpactHaptic();
    enqueueWrite(favouriteWrite, { placeId, place, isFavourite: isAdding }).catch(showUnsavedToast);
  }

  function addFavourite() {
    requireMember(() => enqueueFavourite(true), { allowsUnverifiedEmail: true });
  }

  function removeFavourite() {
    enqueueFavourite(false);
    if (!hasUndo) return;
    showToast(t('removed', { name: place.name }), {
      action: { label: t('undo'), onPress: addFavourite },
    });
  }

  const HeartButton = variant === 'floating' ? FloatingButton : IconButton;
  return isFavourite ? (
    <HeartButton icon="heart" color="danger" label={t('remove')} onPress={removeFavourite} />
  ) : (
    <HeartButton icon="heart-outline" label={t('add')} onPress={addFavourite} />
  );
}
