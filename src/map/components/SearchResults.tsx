import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { formatCoordinates, isCoordinateLike, parseCoordinates } from '@/geo';
import type { Selection } from '@/map/hooks/useMapSelection';
import { useBoatPosition } from '@/places/boat/store';
import { PlaceRow } from '@/places/components/PlaceRow';
import { usePlaceSearch } from '@/places/search/usePlaceSearch';
import { EmptyState, type IconName, ListRow, Separator, SkeletonRows, spacing, Text } from '@/ui';

/** Non-breaking spaces keep the example on one line. */
const EXAMPLE_COORDINATES = formatCoordinates({ lat: 38.6715, lon: 20.7903 }).replace(
  /\s+/g,
  '\u00A0',
);

interface SearchResultsProps {
  text: string;
  onSelect(selection: Selection): void;
}

export function SearchResults({ text, onSelect }: SearchResultsProps) {
  const position = parseCoordinates(text);
  const { t } = useTranslation('map');
  if (text === '') return <SearchMessage name="hint" icon="magnify" />;
  if (position) {
    return (
      <ListRow
        icon="crosshairs-gps"
        title={formatCoordinates(position)}
        subtitle={t('search.showPosition')}
        onPress={() => onSelect({ position })}
      />
    );
  }
  if (isCoordinateLike(text)) return <SearchMessage name="unreadable" icon="crosshairs-question" />;
  return <PlaceResults text={text} onSelect={onSelect} />;
}

function PlaceResults({ text, onSelect }: SearchResultsProps) {
  const { t } = useTranslation('map');
  const { places, isSearching, isComplete } = usePlaceSearch(text);
  const isOnline = useIsOnline();
  const boat = useBoatPosition();

  if (places.length === 0 && isSearching) return <SkeletonRows count={3} />;
  if (places.length === 0) {
    return isComplete ? (
      <SearchMessage name="empty" icon="map-search-outline" text={text} />
    ) : (
      <SearchMessage name="incomplete" icon="cloud-off-outline" />
    );
  }
  // FlashList 2.0 throws if its data shrinks while a row is measured, as it does while typing.
  return (
    <FlatList
      data={places}
      keyExtractor={(place) => place.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: place }) => (
        <PlaceRow
          place={place}
          details="location"
          origin={boat}
          onPress={() => onSelect({ placeId: place.id, searchResult: place })}
        />
      )}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={isOnline ? null : <Caption text={t('search.offline')} />}
      ListFooterComponent={
        isComplete || isSearching ? null : <Caption text={t('search.incomplete')} />
      }
    />
  );
}

interface SearchMessageProps {
  name: 'hint' | 'unreadable' | 'empty' | 'incomplete';
  icon: IconName;
  text?: string;
}

/** Stays at the top of the screen, where the keyboard does not cover it. */
function SearchMessage({ name, icon, text }: SearchMessageProps) {
  const { t } = useTranslation('map');
  return (
    <View style={styles.padded}>
      <EmptyState
        isCompact
        icon={icon}
        title={t(`search.${name}Title`, { text })}
        message={t(`search.${name}Message`, { example: EXAMPLE_COORDINATES })}
      />
    </View>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.padded}>
      {text}
    </Text>
  );
}

function RowSeparator() {
  return <Separator style={styles.separator} />;
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  separator: { marginHorizontal: spacing.lg },
});
