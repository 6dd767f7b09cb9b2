import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartThumbnail } from '@/chart';
import { formatDepthRange } from '@/geo';
import { CourseFromBoat } from '@/map/components/CourseFromBoat';
import { PhotoThumbnail } from '@/media/components/PhotoThumbnail';
import { FactTag, PendingPlaceTag, WarningCountTag } from '@/places/components/tags';
import { getFactLabel } from '@/places/facts';
import type { PlaceSummary } from '@/places/types';
import { useDepthUnit } from '@/settings/store';
import { layoutStyles, radii, RatingSummary, sizes, spacing, Tag, Text, Touchable } from '@/ui';
import { TonightTag } from '@/weather/components/TonightTag';

const PICTURE_SIZE = 64;
const MAX_FACILITY_TAG_COUNT = 3;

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

function FactTags({ place }: { place: PlaceSummary }) {
  const { t } = useTranslation('map');
  const depthRange = formatDepthRange(place.depthMinM, place.depthMaxM, useDepthUnit());
  const facilities = [...place.services, ...place.amenities];
  const omittedCount = facilities.length - MAX_FACILITY_TAG_COUNT;
  if (!depthRange && !place.seabed && facilities.length === 0) return null;
  return (
    <View style={styles.tags}>
      {depthRange && <Tag icon="arrow-expand-down" label={depthRange} />}
      {place.seabed && <FactTag fact={place.seabed} />}
      {facilities.slice(0, MAX_FACILITY_TAG_COUNT).map((facility) => (
        <FactTag key={facility} fact={facility} />
      ))}
      {omittedCount > 0 && <Tag label={t('card.moreFacilities', { count: omittedCount })} />}
    </View>
  );
}

export function PlacePreview({ place }: { place: PlaceSummary }) {
  const { t } = useTranslation('map');
  return (
    <>
      <Touchable
        accessibilityHint={t('card.open')}
        onPress={() => router.push(`/places/${place.id}`)}
        style={styles.content}
      >
        <View style={styles.summary}>
          <PlacePicture key={place.id} place={place} />
          <View style={layoutStyles.fill}>
            <Text variant="heading" numberOfLines={2} style={styles.name}>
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
        <View style={styles.tags}>
          {place.isPending ? <PendingPlaceTag /> : <TonightTag place={place} variant="card" />}
          <WarningCountTag count={place.warningCount} />
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  summary: { flexDirection: 'row', gap: spacing.md, marginBottom: 2 },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.card },
  name: { marginRight: sizes.touchTarget - spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  favourite: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
