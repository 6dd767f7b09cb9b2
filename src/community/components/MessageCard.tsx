import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getServerUrl } from '@/api/serverUrl';
import type { Author } from '@/community/types';
import { formatRelativeTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/format';
import { Avatar, Card, layoutStyles, spacing, Text } from '@/ui';

interface MessageCardProps {
  author: Author;
  createdAt: string;
  title?: string;
  text: string;
  menu?: ReactNode;
  /** The mark of an unsent message. */
  status?: ReactNode;
}

export function MessageCard({ author, createdAt, title, text, menu, status }: MessageCardProps) {
  return (
    <Card testID="message" title={title}>
      <View style={styles.byline}>
        <Avatar
          name={author.id === null ? null : author.displayName}
          uri={author.avatarUrl && getServerUrl(author.avatarUrl)}
          size={36}
        />
        <View style={layoutStyles.fill}>
          <Text variant="label" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails([formatRelativeTime(createdAt), author.boatName])}
          </Text>
        </View>
        {menu && <View style={styles.menu}>{menu}</View>}
      </View>
      <Text selectable>{text}</Text>
      {status}
    </Card>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  menu: { margin: -spacing.sm },
});
