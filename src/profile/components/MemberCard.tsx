import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SessionUser } from '@/api/session';
import { formatMonthAndYear } from '@/i18n/dates';
import { formatCount } from '@/i18n/format';
import { IconLine } from '@/profile/components/IconLine';
import { MemberAvatar } from '@/auth/components/MemberAvatar';
import { useContributionsRefresh } from '@/profile/hooks/useContributionsRefresh';
import { contributionCountsQueryOptions } from '@/profile/queries';
import {
  Card,
  layoutStyles,
  Separator,
  spacing,
  StatRow,
  Tag,
  Text,
  useIsCompactWidth,
} from '@/ui';

const COUNTED_KINDS = ['place', 'review', 'photo', 'warning'] as const;

export function MemberCard({ user }: { user: SessionUser }) {
  const { t } = useTranslation('profile');
  const { data: counts } = useQuery(contributionCountsQueryOptions);
  const isCompactWidth = useIsCompactWidth();
  useContributionsRefresh();
  return (
    <Card>
      <View style={isCompactWidth ? styles.stackedIdentity : styles.identity}>
        <MemberAvatar member={user} size={72} />
        <View style={styles.details}>
          <Text role="heading" variant="heading">
            {user.displayName}
          </Text>
          {user.boatName ? <IconLine icon="sail-boat" text={user.boatName} /> : null}
          {user.homePort ? <IconLine icon="anchor" text={user.homePort} /> : null}
          <Text variant="caption" color="textSecondary">
            {t('member.since', { date: formatMonthAndYear(user.createdAt) })}
          </Text>
          {user.isModerator && (
            <View style={layoutStyles.wrap}>
              <Tag tone="accent" icon="shield-check-outline" label={t('member.moderator')} />
            </View>
          )}
        </View>
      </View>
      <Separator />
      <StatRow
        stats={COUNTED_KINDS.map((kind) => ({
          label: t(`member.counts.${kind}`, { count: counts?.[kind] ?? 0 }),
          value: counts ? formatCount(counts[kind]) : '–',
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedIdentity: { gap: spacing.md },
  details: { flexShrink: 1, gap: spacing.xs },
});
