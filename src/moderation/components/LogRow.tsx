import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n';
import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import { decideOnItem } from '@/moderation/actions';
import { ItemContent } from '@/moderation/components/ItemContent';
import { getContextName, getKindLabel } from '@/moderation/items';
import { Button, type IconName, ListRow, Sheet, spacing, Tag, Text } from '@/ui';

type LogEntry = Schemas['ModerationLogEntry'];

const ACTION_ICONS: Record<LogEntry['action'], IconName> = {
  auto_hide: 'flag-outline',
  hide: 'eye-off-outline',
  restore: 'eye-outline',
  dismiss: 'check',
  merge: 'call-merge',
  revert: 'undo',
  suspend: 'account-cancel-outline',
  unsuspend: 'account-check-outline',
};

function describeSubject({ member, item, keptPlaceName }: LogEntry): string {
  if (member) return member.displayName;
  if (!item) return i18n.t('moderation:log.deleted');
  if (keptPlaceName) {
    return i18n.t('moderation:log.mergedInto', { duplicate: item.title, kept: keptPlaceName });
  }
  return joinDetails([getKindLabel(item), getContextName(item)]);
}

/** One action. While its item is hidden, the row opens the item so that it can be restored. */
export function LogRow({ entry }: { entry: LogEntry }) {
  const { t } = useTranslation('moderation');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { action, item, moderator, createdAt } = entry;
  const canRestore = item?.isHidden && (action === 'hide' || action === 'auto_hide');
  return (
    <>
      <ListRow
        icon={ACTION_ICONS[action]}
        title={t(`log.actions.${action}`)}
        subtitle={describeSubject(entry)}
        onPress={canRestore ? () => setIsSheetOpen(true) : undefined}
      >
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            moderator?.displayName ?? t('log.automatic'),
            formatRelativeTime(createdAt),
          ])}
        </Text>
        {canRestore && (
          <View style={styles.tag}>
            <Tag tone="caution" icon="eye-off-outline" label={t('log.stillHidden')} />
          </View>
        )}
      </ListRow>
      {item && (
        <Sheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={getKindLabel(item)}
          message={getContextName(item)}
          footer={
            <Button
              icon="eye-outline"
              label={t('decisions.restore')}
              onPress={() => {
                setIsSheetOpen(false);
                void decideOnItem(item, 'restore');
              }}
            />
          }
        >
          <ItemContent item={item} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tag: { flexDirection: 'row', marginTop: spacing.xs } });
