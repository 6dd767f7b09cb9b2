import type { Media } from '@/media/types';
import { deleteMediaWrite } from '@/media/writes';
import { ContentMenu } from '@/reports/components/ContentMenu';
import { enqueueWrite } from '@/sync/actions';
import type { ColorName } from '@/ui';

interface MediaMenuProps {
  media: Media;
  placeName: string;
  color?: ColorName;
}

export function MediaMenu({ media, placeName, color }: MediaMenuProps) {
  const { id: mediaId, placeId, kind, author } = media;
  return (
    <ContentMenu
      targetType="media"
      targetId={mediaId}
      author={author}
      color={color}
      onDelete={() => enqueueWrite(deleteMediaWrite, { placeId, placeName, mediaId, kind })}
    />
  );
}
