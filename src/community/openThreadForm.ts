import { openAsMember } from '@/auth/guard';

export function openThreadForm(category: string | null): void {
  openAsMember(category ? `/threads/new?category=${category}` : '/threads/new');
}
