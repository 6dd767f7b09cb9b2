import type { PlaceView } from '@/places/hooks/usePlace';

/** A view that has the full place, or at least its index row. */
export type LoadedPlaceView = Extract<PlaceView, { status: 'data' | 'partial' }>;
