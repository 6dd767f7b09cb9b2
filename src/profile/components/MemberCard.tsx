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
import { Card, layoutStyles, Separator, spacing, Stat, Tag, Text } from '@/ui';

const COUNTED_KINDS = ['place', 'review', 'photo', 'warning'] as const;

export function MemberCard({ user }: { user: SessionUser }) {
  const { t } = useTranslation('profile');
  const { data: counts } = useQuery(contributionCountsQueryOptions);
  useContributionsRefresh();
  return (
    <Card>
      <View style={styles.identity}>
        <MemberAvatar member={user} size={72} />
        <View style={[layoutStyles.fill, styles.details]}>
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
      <View style={styles.counts}>
        {COUNTED_KINDS.map((kind) => (
          <Stat
            key={kind}
            labelPosition="below"
            label={t(`member.counts.${kind}`, { count: counts?.[kind] ?? 0 })}
            value={counts ? formatCount(counts[kind]) : '–'}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { gap: spacing.xs },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
