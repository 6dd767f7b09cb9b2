import { MessageCard } from '@/community/components/MessageCard';
import { deletePost } from '@/community/deletion';
import type { Post, PostParent } from '@/community/types';
import { ContentMenu } from '@/reports/components/ContentMenu';

export function PostCard({ parent, post }: { parent: PostParent; post: Post }) {
  return (
    <MessageCard
      author={post.author}
      createdAt={post.createdAt}
      text={post.text}
      menu={
        <ContentMenu
          targetType="post"
          targetId={post.id}
          author={post.author}
          onDelete={() => deletePost(parent, post.id)}
        />
      }
    />
  );
}
