import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionUser } from '@/api/session';
import type { Schemas } from '@/api/types';
import { MemberAvatar } from '@/auth/components/MemberAvatar';
import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import { layoutStyles, spacing, Text } from '@/ui';

interface BylineProps {
  /** Defaults to the signed-in member, for content that is not sent yet. */
  author?: Schemas['Author'];
  time: string;
  menu?: ReactNode;
}

/** The author and the age of a review, note, warning or post. */
export function Byline({ author: givenAuthor, time, menu }: BylineProps) {
  const { t } = useTranslation();
  const user = useSessionUser();
  const author = givenAuthor ?? user;
  const isViewer = !givenAuthor || givenAuthor.id === user?.id;
  const name = author?.id ? author.displayName : null;
  return (
    <View style={styles.row}>
      <MemberAvatar member={author} size={36} />
      <View style={layoutStyles.fill}>
        <Text variant="label" numberOfLines={2}>
          {isViewer ? t('you') : (name ?? t('formerSailor'))}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails([formatRelativeTime(time), author?.boatName])}
        </Text>
      </View>
      {menu ? <View style={styles.menu}>{menu}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  menu: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
});
