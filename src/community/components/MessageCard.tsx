import type { ReactNode } from 'react';

import { Byline } from '@/auth/components/Byline';
import type { Author } from '@/community/types';
import { Card, Text } from '@/ui';

interface MessageCardProps {
  /** Omitted for an unsent message. */
  author?: Author;
  createdAt: string;
  title?: string;
  text: string;
  menu?: ReactNode;
  /** The status of an unsent message. */
  status?: ReactNode;
}

export function MessageCard({ author, createdAt, title, text, menu, status }: MessageCardProps) {
  return (
    <Card testID="message" title={title}>
      <Byline author={author} time={createdAt} menu={menu} />
      <Text selectable>{text}</Text>
      {status}
    </Card>
  );
}
