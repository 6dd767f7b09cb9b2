import { getFactIcon } from '@/places/facts';
import type { PlaceType } from '@/places/types';
import { IconDisc } from '@/ui';

/** The disc of a place type, in the colour and with the symbol of its pin. */
export function TypeBadge({ type, size }: { type: PlaceType; size?: number }) {
  return <IconDisc icon={getFactIcon(type)} size={size} color="onMarker" backgroundColor={type} />;
}
