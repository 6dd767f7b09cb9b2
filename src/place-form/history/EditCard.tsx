import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { MemberAvatar } from '@/auth/components/MemberAvatar';
import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import { FieldChanges } from '@/place-form/history/FieldChanges';
import type { PlaceFields } from '@/places/writes';
import { Card, IconDisc, layoutStyles, spacing, Tag, Text } from '@/ui';

export type PlaceEdit = Schemas['PlaceEditResponse'];

function getFields({ changedFields }: PlaceEdit, side: 'old' | 'new'): Partial<PlaceFields> {
  return Object.fromEntries(
    Object.entries(changedFields).map(([name, change]) => [name, change[side]]),
  );
}

export function EditCard({ edit, action }: { edit: PlaceEdit; action?: ReactNode }) {
  const { t } = useTranslation('placeForm');
  const { author } = edit;
  return (
    <Card>
      <View style={styles.header}>
        {author ? <MemberAvatar member={author} /> : <IconDisc icon="database-import-outline" />}
        <View style={layoutStyles.fill}>
          <Text variant="rowTitle" numberOfLines={2}>
            {author?.displayName ?? t('history.import', { source: edit.source })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              formatRelativeTime(edit.createdAt),
              edit.revertedEditId && t('history.revertsEdit'),
            ])}
          </Text>
        </View>
        {edit.isReverted && <Tag tone="caution" icon="undo" label={t('history.reverted')} />}
      </View>
      <FieldChanges
        oldFields={getFields(edit, 'old')}
        newFields={getFields(edit, 'new')}
        oldLabel={t('history.before')}
        newLabel={t('history.after')}
      />
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
