import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Bounds } from '@/geo';
import { formatByteSize } from '@/i18n/format';
import { usePlaces } from '@/places/hooks/usePlaces';
import { saveArea } from '@/saved-areas/actions';
import { suggestAreaName } from '@/saved-areas/areaName';
import { type AreaEstimate, getRequiredDiskBytes, isAreaTooLarge } from '@/saved-areas/estimate';
import { useImageryByteCount } from '@/saved-areas/hooks/useAreaEstimate';
import {
  Banner,
  Button,
  Checkbox,
  Field,
  IconDisc,
  type IconName,
  Input,
  layoutStyles,
  spacing,
  Text,
  useIsCompactWidth,
} from '@/ui';

const MAX_NAME_LENGTH = 100;

interface SaveAreaFormProps {
  bounds: Bounds;
  /** Without fine imagery. */
  baseEstimate: AreaEstimate;
  freeBytes: number;
  onSaved: (areaId: string) => void;
}

export function SaveAreaForm({ bounds, baseEstimate, freeBytes, onSaved }: SaveAreaFormProps) {
  const { t } = useTranslation('savedAreas');
  const places = usePlaces();
  const suggestedName = useMemo(() => suggestAreaName(bounds, places), [bounds, places]);
  const [typedName, setTypedName] = useState<string>();
  const [includesImagery, setIncludesImagery] = useState(false);
  const { data: imageryByteCount = 0, error: imageryError } = useImageryByteCount(bounds);

  const addedByteCount = includesImagery ? imageryByteCount : 0;
  const estimate = {
    ...baseEstimate,
    tileByteCount: baseEstimate.tileByteCount + addedByteCount,
    totalByteCount: baseEstimate.totalByteCount + addedByteCount,
  };
  const missingBytes = getRequiredDiskBytes(estimate) - freeBytes;

  function startDownload() {
    onSaved(saveArea(typedName?.trim() || suggestedName, { bounds, includesImagery }, estimate));
  }

  return (
    <>
      <AreaParts estimate={baseEstimate} />
      {imageryByteCount > 0 && (
        <Checkbox
          label={t('save.includeImagery', { size: formatByteSize(imageryByteCount) })}
          isChecked={includesImagery}
          onChange={setIncludesImagery}
        />
      )}
      {isAreaTooLarge(imageryError) && (
        <Text variant="caption" color="textSecondary">
          {t('save.imageryTooLarge')}
        </Text>
      )}
      <Field label={t('save.name')}>
        <Input
          label={t('save.name')}
          value={typedName ?? suggestedName}
          placeholder={suggestedName}
          onChangeText={setTypedName}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          selectTextOnFocus
        />
      </Field>
      {missingBytes > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t('save.noSpace', { size: formatByteSize(missingBytes) })}
        />
      )}
      <Button
        icon="download"
        label={t('save.download', { size: formatByteSize(estimate.totalByteCount) })}
        isDisabled={missingBytes > 0}
        onPress={startDownload}
      />
    </>
  );
}

function AreaParts({ estimate }: { estimate: AreaEstimate }) {
  const { t } = useTranslation('savedAreas');
  return (
    <View style={styles.parts}>
      <AreaPart
        icon="anchor"
        title={t('placeCount', { count: estimate.placeIds.length })}
        detail={t('parts.placesDetail')}
        byteCount={estimate.placeByteCount}
      />
      <AreaPart
        icon="map-outline"
        title={t('parts.map')}
        detail={t('parts.mapDetail')}
        byteCount={estimate.tileByteCount}
      />
      {estimate.thumbnailCount > 0 && (
        <AreaPart
          icon="image-outline"
          title={t('parts.photos', { count: estimate.thumbnailCount })}
          detail={t('parts.photosDetail')}
          byteCount={estimate.thumbnailByteCount}
        />
      )}
    </View>
  );
}

interface AreaPartProps {
  icon: IconName;
  title: string;
  detail: string;
  byteCount: number;
}

function AreaPart({ icon, title, detail, byteCount }: AreaPartProps) {
  const isCompactWidth = useIsCompactWidth();
  return (
    <View accessible style={styles.part}>
      {!isCompactWidth && <IconDisc icon={icon} />}
      <View style={layoutStyles.fill}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      <Text variant="detail" color="textSecondary" isTabular>
        {formatByteSize(byteCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: spacing.md },
  part: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
