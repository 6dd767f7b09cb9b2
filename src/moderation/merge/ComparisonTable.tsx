import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatLatitude, formatLongitude } from '@/geo';
import { formatCount } from '@/i18n/format';
import { formatField } from '@/place-form/history/formatField';
import type { PlaceDetail } from '@/places/types';
import { getFieldLabel, PLACE_FIELD_NAMES } from '@/places/writes';
import { useDepthUnit } from '@/settings/store';
import { Card, layoutStyles, Separator, spacing, Tag, Text } from '@/ui';

// The names head the columns, and the position needs a line for each coordinate.
const COMPARED_FIELDS = PLACE_FIELD_NAMES.filter((name) => !['name', 'lat', 'lon'].includes(name));

type Props = { keptPlace: PlaceDetail; duplicate: PlaceDetail };

export function ComparisonTable({ keptPlace, duplicate }: Props) {
  const { t } = useTranslation('moderation');
  const depthUnit = useDepthUnit();
  const places = [keptPlace, duplicate];
  const rows = [
    {
      label: getFieldLabel('lat'),
      values: places.map(({ lat, lon }) => `${formatLatitude(lat)}\n${formatLongitude(lon)}`),
    },
    ...COMPARED_FIELDS.map((name) => ({
      label: getFieldLabel(name),
      values: places.map((place) => formatField(place, name, depthUnit)),
    })),
    { label: t('merge.reviews'), values: places.map((place) => formatCount(place.reviewCount)) },
    {
      label: t('merge.source'),
      values: places.map((place) => place.source ?? t('merge.addedBySailor')),
    },
  ].filter(({ values }) => values.some(Boolean));

  return (
    <Card>
      <View style={styles.columns}>
        <ColumnHeader place={keptPlace} isKept />
        <ColumnHeader place={duplicate} isKept={false} />
      </View>
      {rows.map(({ label, values }) => (
        <View key={label}>
          <Separator style={styles.separator} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <View style={styles.columns}>
            {values.map((value, index) => (
              <Text
                key={index}
                variant="detail"
                color={value ? 'textPrimary' : 'textSecondary'}
                style={layoutStyles.fill}
              >
                {value ?? t('merge.emptyValue')}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

function ColumnHeader({ place, isKept }: { place: PlaceDetail; isKept: boolean }) {
  const { t } = useTranslation('moderation');
  return (
    <View style={styles.columnHeader}>
      <Tag
        tone={isKept ? 'success' : 'caution'}
        icon={isKept ? 'check' : 'call-merge'}
        label={t(isKept ? 'merge.stays' : 'merge.duplicate')}
      />
      <Text variant="rowTitle">{place.name}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  columnHeader: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  separator: { marginBottom: spacing.sm },
});
