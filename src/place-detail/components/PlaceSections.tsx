import { View } from 'react-native';

import { openAsMember } from '@/auth/guard';
import { NotesCard } from '@/media/components/NotesCard';
import { UnsentPhotosCard } from '@/media/components/UnsentPhotosCard';
import { WarningBanners } from '@/media/components/WarningBanners';
import type { MediaList } from '@/media/hooks/useMediaList';
import { ContactCard } from '@/place-detail/components/ContactCard';
import {
  DepthAndSeabed,
  DescriptionCard,
  FacilitiesCard,
  MissingFactsBanner,
} from '@/place-detail/components/FactCards';
import { StatusNotices } from '@/place-detail/components/StatusNotices';
import { useShelterPlace } from '@/place-detail/hooks/useShelterPlace';
import { detailStyles } from '@/place-detail/layout';
import type { LoadedPlaceView } from '@/place-detail/types';
import { TidePanel } from '@/tides/components/TidePanel';
import { spacing } from '@/ui';
import { ShelterCard } from '@/weather/components/ShelterCard';
import { WeatherPanel } from '@/weather/components/WeatherPanel';

interface PlaceSectionsProps {
  view: LoadedPlaceView;
  photos: MediaList;
  onRetry: () => void;
}

/** Everything between the title and the reviews, with what decides tonight's anchorage first. */
export function PlaceSections({ view, photos, onRetry }: PlaceSectionsProps) {
  const { place } = view;
  const detail = view.status === 'data' ? view.place : undefined;
  const shelterPlace = useShelterPlace(place);
  const openEditForm = () => openAsMember(`/places/${place.id}/edit`);
  return (
    <View style={[detailStyles.column, { paddingVertical: spacing.md }]}>
      <WarningBanners place={place} />
      <StatusNotices view={view} onRetry={onRetry} />
      <UnsentPhotosCard entries={photos.unsentEntries} />
      <DepthAndSeabed place={place} />
      {detail && <MissingFactsBanner place={detail} />}
      <ContactCard phone={detail?.phone} vhfChannel={place.vhfChannel} />
      <ShelterCard place={shelterPlace} onEditShelter={openEditForm} />
      <FacilitiesCard place={place} />
      {detail && <DescriptionCard description={detail.description} />}
      {!place.isPending && <WeatherPanel placeId={place.id} />}
      {!place.isPending && <TidePanel placeId={place.id} />}
      <NotesCard place={place} />
    </View>
  );
}
