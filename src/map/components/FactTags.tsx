import { View } from 'react-native';

import { formatDepthRange } from '@/geo';
import { formatList } from '@/i18n/format';
import { FactTag, WarningCountTag } from '@/places/components/tags';
import { type Fact, getFactIcon, getFactLabel } from '@/places/facts';
import type { PlaceSummary } from '@/places/types';
import { useDepthUnit } from '@/settings/store';
import { createThemedStyles, Icon, radii, spacing, Tag, useIsCompactWidth } from '@/ui';

const TAG_GAP = 6;

/** One facility is named. Several share one tag of icons, so that the card stays low. */
function FacilitiesTag({ facilities }: { facilities: Fact[] }) {
  const styles = useStyles();
  if (facilities.length <= 1) return facilities.map((fact) => <FactTag key={fact} fact={fact} />);
  return (
    <View role="img" aria-label={formatList(facilities.map(getFactLabel))} style={styles.icons}>
      {facilities.map((fact) => (
        <Icon key={fact} name={getFactIcon(fact)} size={17} />
      ))}
    </View>
  );
}

/** The warning count, depth, seabed and facilities. Renders nothing for a place that has none. */
export function FactTags({ place }: { place: PlaceSummary }) {
  const styles = useStyles();
  const depthRange = formatDepthRange(place.depthMinM, place.depthMaxM, useDepthUnit());
  // With large text, another line of tags would push the card over its pin.
  const facilities = useIsCompactWidth() ? [] : [...place.services, ...place.amenities];
  if (!depthRange && !place.seabed && facilities.length + place.warningCount === 0) return null;
  return (
    <View style={styles.tags}>
      <WarningCountTag count={place.warningCount} />
      {depthRange && <Tag icon="arrow-expand-down" label={depthRange} />}
      {place.seabed && <FactTag fact={place.seabed} />}
      <FacilitiesTag facilities={facilities} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: TAG_GAP },
  icons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    flexShrink: 1,
    gap: TAG_GAP,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: colors.fill,
  },
}));
