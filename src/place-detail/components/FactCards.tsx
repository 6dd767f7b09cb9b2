import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openAsMember } from '@/auth/guard';
import { formatDepthRangeValue } from '@/geo';
import { formatList } from '@/i18n/format';
import { listMissingFacts } from '@/place-detail/missingFacts';
import { FactTag } from '@/places/components/tags';
import { type Fact, getFactLabel } from '@/places/facts';
import type { PlaceDetail, PlaceSummary } from '@/places/types';
import { useDepthUnit } from '@/settings/store';
import { Banner, Card, layoutStyles, spacing, Stat, Text } from '@/ui';

export function DepthAndSeabed({ place }: { place: PlaceSummary }) {
  const { t } = useTranslation('placeDetail');
  const unit = useDepthUnit();
  const depth = formatDepthRangeValue(place.depthMinM, place.depthMaxM, unit);
  if (!depth && !place.seabed) return null;
  return (
    <View style={styles.row}>
      {depth ? (
        <Card style={styles.stat}>
          <Stat label={t('depth')} value={depth} unit={unit} />
        </Card>
      ) : null}
      {place.seabed && (
        <Card style={styles.stat}>
          <Stat label={t('seabed')} value={getFactLabel(place.seabed)} />
        </Card>
      )}
    </View>
  );
}

function FactGroup({ title, facts }: { title: string; facts: readonly Fact[] }) {
  if (facts.length === 0) return null;
  return (
    <View style={styles.group}>
      <Text role="heading" variant="rowTitle">
        {title}
      </Text>
      <View style={layoutStyles.wrap}>
        {facts.map((fact) => (
          <FactTag key={fact} fact={fact} />
        ))}
      </View>
    </View>
  );
}

export function FacilitiesCard({ place: { services, amenities } }: { place: PlaceSummary }) {
  const { t } = useTranslation('placeDetail');
  if (services.length + amenities.length === 0) return null;
  return (
    <Card>
      <FactGroup title={t('services')} facts={services} />
      <FactGroup title={t('amenities')} facts={amenities} />
    </Card>
  );
}

export function DescriptionCard({ description }: { description: string }) {
  const { t } = useTranslation('placeDetail');
  if (!description) return null;
  return (
    <Card style={styles.group}>
      <Text role="heading" variant="rowTitle">
        {t('description')}
      </Text>
      <Text selectable>{description}</Text>
    </Card>
  );
}

export function MissingFactsBanner({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation('placeDetail');
  const facts = listMissingFacts(place);
  if (facts.length === 0) return null;
  const labels = facts.map((fact) => t(`missing.facts.${fact}`));
  const step = facts.includes('depth') || facts.includes('seabed') ? 'details' : 'services';
  return (
    <Banner
      tone="accent"
      icon="pencil-plus-outline"
      title={t('missing.title')}
      message={t('missing.message', { facts: formatList(labels) })}
      onPress={() => openAsMember(`/places/${place.id}/edit?step=${step}`)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stat: { flexGrow: 1, minWidth: '45%', paddingVertical: spacing.md },
  group: { gap: spacing.sm },
});
