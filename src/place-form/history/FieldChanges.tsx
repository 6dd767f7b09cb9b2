import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatField } from '@/place-form/history/formatField';
import { getFieldLabel, PLACE_FIELD_NAMES, type PlaceFields } from '@/places/writes';
import { useDepthUnit } from '@/settings/store';
import { layoutStyles, spacing, Text } from '@/ui';

interface FieldChangesProps {
  oldFields: Partial<PlaceFields>;
  newFields: Partial<PlaceFields>;
  oldLabel: string;
  newLabel: string;
}

/** Lists each field of `newFields` with both of its values. */
export function FieldChanges({ oldFields, newFields, oldLabel, newLabel }: FieldChangesProps) {
  const depthUnit = useDepthUnit();
  const names = PLACE_FIELD_NAMES.filter((name) => name in newFields && name !== 'lon');
  return (
    <View style={styles.list}>
      {names.map((name) => (
        <View key={name} style={styles.field}>
          <Text variant="label">{getFieldLabel(name)}</Text>
          <ValueRow label={oldLabel} text={formatField(oldFields, name, depthUnit)} />
          <ValueRow label={newLabel} text={formatField(newFields, name, depthUnit)} isNew />
        </View>
      ))}
    </View>
  );
}

function ValueRow({ label, text, isNew }: { label: string; text: string | null; isNew?: boolean }) {
  const { t } = useTranslation('placeForm');
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="detail"
        color={isNew ? 'accent' : 'textSecondary'}
        weight={isNew ? 'medium' : 'regular'}
        style={layoutStyles.fill}
      >
        {text ?? t('notGiven')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  field: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { minWidth: 48 },
});
