import { useSnapshot } from 'valtio';
import { z } from 'zod';

import type { Camera, MapStyle } from '@/chart';
import { WESTERN_MEDITERRANEAN } from '@/map/camera';
import { createPersistedState } from '@/storage/persistedState';

export const MAP_STYLES = ['chart', 'satellite'] as const satisfies MapStyle[];

const mapState = createPersistedState<{ camera: Camera; mapStyle: MapStyle }>({
  key: 'map',
  version: 1,
  schema: z.object({
    camera: z.object({ lat: z.number(), lon: z.number(), zoom: z.number() }),
    mapStyle: z.enum(MAP_STYLES),
  }),
  initialState: { camera: WESTERN_MEDITERRANEAN, mapStyle: 'chart' },
});

export function getLastCamera(): Camera {
  return { ...mapState.camera };
}

export function saveCamera({ lat, lon, zoom }: Camera): void {
  mapState.camera = { lat, lon, zoom };
}

export function useMapStyle(): MapStyle {
  return useSnapshot(mapState).mapStyle;
}

export function setMapStyle(mapStyle: MapStyle): void {
  mapState.mapStyle = mapStyle;
}
