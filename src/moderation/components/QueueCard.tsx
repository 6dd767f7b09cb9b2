import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSessionUser } from '@/api/session';
import type { Schemas } from '@/api/types';
import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import { confirmAndSuspend, decideOnItem } from '@/moderation/actions';
import { ActionButton } from '@/moderation/components/ActionButton';
import { ItemContent } from '@/moderation/components/ItemContent';
import { getContextHref, getContextName, getKindLabel } from '@/moderation/items';
import { CONTENT_KIND_ICONS } from '@/reports/contentKinds';
import {
  ActionMenu,
  Button,
  Card,
  createThemedStyles,
  IconButton,
  IconDisc,
  layoutStyles,
  type MenuAction,
  radii,
  Separator,
  spacing,
  Tag,
  Text,
} from '@/ui';

type Props = { item: Schemas['QueueItem'] };

export function QueueCard({ item }: Props) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const showingDecision = item.isHidden ? 'restore' : 'dismiss';
  return (
    <Card>
      <View style={styles.header}>
        <IconDisc icon={CONTENT_KIND_ICONS[item.kind]} />
        <View style={layoutStyles.fill}>
          <Text variant="caption" color="textSecondary">
            {getKindLabel(item)}
          </Text>
          <Text variant="rowTitle" role="heading">
            {getContextName(item)}
          </Text>
        </View>
        <ItemMenu item={item} />
      </View>
      <Separator />
      <ItemContent item={item} />
      <ReportList item={item} />
      {item.kind === 'place' && (
        <Button
          variant="tint"
          icon="call-merge"
          label={t('merge.action')}
          onPress={() => router.push(`/moderation/merge/${item.targetId}`)}
        />
      )}
      <View style={layoutStyles.wrap}>
        <ActionButton
          variant="neutral"
          label={t(`decisions.${showingDecision}`)}
          action={() => decideOnItem(item, showingDecision)}
          style={styles.decision}
        />
        <ActionButton
          label={t(item.isHidden ? 'decisions.keepHidden' : 'decisions.hide')}
          action={() => decideOnItem(item, 'hide')}
          style={styles.decision}
        />
      </View>
    </Card>
  );
}

function ReportList({ item }: Props) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  return (
    <View style={styles.reports}>
      <View style={layoutStyles.wrap}>
        <Text variant="label" style={styles.reportCount}>
          {t('queue.reportCount', { count: item.reports.length })}
        </Text>
        {item.isAuthorSuspended && <Tag tone="danger" label={t('queue.authorSuspended')} />}
        {item.isHidden && <Tag tone="caution" icon="eye-off-outline" label={t('queue.hidden')} />}
      </View>
      {item.reports.map(({ id, reason, reporter, createdAt }) => (
        <View key={id}>
          <Text variant="detail">{reason}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([reporter.displayName, formatRelativeTime(createdAt)])}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ItemMenu({ item }: Props) {
  const { t } = useTranslation(['moderation', 'common']);
  const styles = useStyles();
  const user = useSessionUser();
  const [isOpen, setIsOpen] = useState(false);
  const href = getContextHref(item);

  const actions: MenuAction[] = [];
  if (href) {
    actions.push({
      icon: 'open-in-new',
      label: t('queue.open', { name: getContextName(item) }),
      onPress: () => router.push(href),
    });
  }
  if (item.author?.id && item.author.id !== user?.id && !item.isAuthorSuspended) {
    const { id, displayName } = item.author;
    actions.push({
      icon: 'account-cancel-outline',
      label: t('suspend.action', { name: displayName }),
      isDestructive: true,
      onPress: () => confirmAndSuspend(id, displayName),
    });
  }
  if (actions.length === 0) return null;

  return (
    <View style={styles.menu}>
      <IconButton
        icon="dots-horizontal"
        color="textSecondary"
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={getKindLabel(item)}
        actions={actions}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  menu: { marginRight: -spacing.sm },
  reports: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  reportCount: { flexGrow: 1 },
  decision: { flexGrow: 1 },
}));
