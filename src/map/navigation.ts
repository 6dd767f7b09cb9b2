import { openAsMember } from '@/auth/guard';
import type { Position } from '@/geo';

export function openAddPlace({ lat, lon }: Position): void {
  openAsMember(`/places/new?lat=${lat.toFixed(5)}&lon=${lon.toFixed(5)}`);
}
