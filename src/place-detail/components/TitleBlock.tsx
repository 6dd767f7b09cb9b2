import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openAsMember } from '@/auth/guard';
import { formatCoordinates, formatLatitude, formatLongitude, type Position } from '@/geo';
import { detailStyles } from '@/place-detail/layout';
import { copyCoordinates } from '@/place-detail/sharing';
import { getFactLabel } from '@/places/facts';
import type { PlaceSummary } from '@/places/types';
import {
  ActionTileRow,
  createThemedStyles,
  Icon,
  RatingSummary,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@/ui';
import { MAX_HEADER_FONT_SCALE } from '@/ui/theme/typography';

/** A longer name is set smaller, so that the warnings stay in view. */
const LONG_NAME_LENGTH = 36;

const ACTIONS = [
  { name: 'review', icon: 'star-outline', route: 'review' },
  { name: 'photo', icon: 'camera-outline', route: 'add-photo' },
  { name: 'note', icon: 'note-text-outline', route: 'add-note' },
  { name: 'warning', icon: 'alert-outline', route: 'add-warning' },
  { name: 'edit', icon: 'pencil-outline', route: 'edit' },
] as const;

/** A line can break only between the latitude and the longitude. */
function formatWrappableCoordinates({ lat, lon }: Position): string {
  return [formatLatitude(lat), formatLongitude(lon)]
    .map((text) => text.replaceAll(' ', '\u00A0'))
    .join(' ');
}

export function TitleBlock({ place }: { place: PlaceSummary }) {
  const { t } = useTranslation('placeDetail');
  const styles = useStyles();
  const coordinates = formatCoordinates(place);
  return (
    <View style={styles.surface}>
      <View style={[detailStyles.column, styles.content]}>
        <Text
          role="heading"
          variant={place.name.length > LONG_NAME_LENGTH ? 'value' : 'title'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          selectable
        >
          {place.name}
        </Text>
        <View style={styles.summary}>
          <Text variant="detail" color="textSecondary">
            {`${getFactLabel(place.type)} · `}
          </Text>
          {place.countryName ? (
            <Touchable
              role="link"
              aria-label={place.countryName}
              hitSlop={spacing.md}
              onPress={() => router.push(`/guides/${place.countryCode}`)}
              style={styles.shrinkable}
            >
              <Text variant="detail" color="textSecondary">
                <Text variant="label" color="accent">
                  {place.countryName}
                </Text>
                {' · '}
              </Text>
            </Touchable>
          ) : null}
          <RatingSummary average={place.averageRating} reviewCount={place.reviewCount} isLong />
        </View>
        <Touchable
          aria-label={t('copyCoordinates', { coordinates })}
          onPress={() => void copyCoordinates(place)}
          style={styles.coordinates}
        >
          <Text variant="detail" color="textSecondary" isTabular style={styles.shrinkable}>
            {formatWrappableCoordinates(place)}
          </Text>
          <Icon name="content-copy" size={16} color="textSecondary" />
        </Touchable>
        <ActionTileRow
          actions={ACTIONS.map(({ name, icon, route }) => ({
            icon,
            label: t(`actions.${name}`),
            accessibilityLabel: t(`actions.${name}Label`),
            onPress: () => openAsMember(`/places/${place.id}/${route}`),
          }))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { paddingVertical: spacing.lg, backgroundColor: colors.surface },
  content: { gap: 2 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  coordinates: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    paddingVertical: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
}));
