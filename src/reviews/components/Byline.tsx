import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getServerUrl } from '@/api/serverUrl';
import { useSessionUser } from '@/api/session';
import type { Schemas } from '@/api/types';
import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import { Avatar, layoutStyles, spacing, Text } from '@/ui';

interface BylineProps {
  /** Defaults to the signed-in member, for content that is not sent yet. */
  author?: Schemas['Author'];
  time: string;
  menu?: ReactNode;
}

/** Who wrote a review, note or warning, and when. */
export function Byline({ author: givenAuthor, time, menu }: BylineProps) {
  const { t } = useTranslation(['reviews', 'common']);
  const user = useSessionUser();
  const author = givenAuthor ?? user;
  const isViewer = !givenAuthor || givenAuthor.id === user?.id;
  const name = author?.id ? author.displayName : null;
  return (
    <View style={styles.row}>
      <Avatar name={name} uri={author?.avatarUrl && getServerUrl(author.avatarUrl)} size={36} />
      <View style={layoutStyles.fill}>
        <Text variant="label" numberOfLines={2}>
          {isViewer ? t('you') : (name ?? t('common:formerSailor'))}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails([author?.boatName, formatRelativeTime(time)])}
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
