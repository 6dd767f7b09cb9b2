import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChartThumbnail } from '@/chart';
import { FavouriteButton } from '@/favourites/components/FavouriteButton';
import { CourseFromBoat } from '@/map/components/CourseFromBoat';
import { FactTags } from '@/map/components/FactTags';
import { PhotoThumbnail } from '@/media/components/PhotoThumbnail';
import { PendingPlaceTag } from '@/places/components/tags';
import { getFactLabel } from '@/places/facts';
import type { PlaceSummary } from '@/places/types';
import {
  layoutStyles,
  radii,
  RatingSummary,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsCompactWidth,
} from '@/ui';
import { TonightTag } from '@/weather/components/TonightTag';

const PICTURE_SIZE = 64;
/** A lower window gets a smaller name, which leaves room for the pin above the card. */
const FULL_SIZE_MIN_HEIGHT = 700;

function PlacePicture({ place }: { place: PlaceSummary }) {
  const chart = (
    <ChartThumbnail
      position={place}
      pinType={place.type}
      width={PICTURE_SIZE}
      height={PICTURE_SIZE}
      style={styles.picture}
    />
  );
  if (!place.coverPhotoKey) return chart;
  return (
    <PhotoThumbnail storageKey={place.coverPhotoKey} fallback={chart} style={styles.picture} />
  );
}

export function PlacePreview({ place }: { place: PlaceSummary }) {
  const { t } = useTranslation('map');
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < FULL_SIZE_MIN_HEIGHT;
  const hasPicture = !useIsCompactWidth();
  return (
    <>
      <Touchable
        accessibilityHint={t('card.open')}
        onPress={() => router.push(`/places/${place.id}`)}
        style={styles.content}
      >
        <View style={styles.summary}>
          {hasPicture && (
            <View aria-hidden>
              <PlacePicture key={place.id} place={place} />
            </View>
          )}
          <View style={layoutStyles.fill}>
            <Text
              variant={isCompact ? 'rowTitle' : 'heading'}
              numberOfLines={2}
              style={styles.name}
            >
              {place.name}
            </Text>
            <Text variant="detail" color="textSecondary">
              {getFactLabel(place.type)}
              {' · '}
              <RatingSummary average={place.averageRating} reviewCount={place.reviewCount} />
            </Text>
            <CourseFromBoat to={place} fallback={place.countryName} />
          </View>
        </View>
        <FactTags place={place} />
        {place.isPending ? <PendingPlaceTag /> : <TonightTag place={place} variant="card" />}
      </Touchable>
      <View style={styles.favourite}>
        <FavouriteButton place={place} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  summary: { flexDirection: 'row', gap: spacing.md, marginBottom: 2 },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.card },
  name: { marginRight: sizes.touchTarget - spacing.sm },
  favourite: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
