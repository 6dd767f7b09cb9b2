import { useCallback, useRef, useState } from 'react';

import type { MapPageHostHandle, Viewport } from '@/chart';
import type { Position } from '@/geo';
import { getUncoveredCenter, isDefaultCamera, type VerticalInsets } from '@/map/camera';
import { getLastCamera, saveCamera } from '@/map/store';
import type { MapArea } from '@/nearby/origin';
import { boatState } from '@/places/boat/store';
import { setPlaceViewport } from '@/places/index/actions';

/** Centres `position`. It zooms in as far as `minZoom`, and never zooms out. */
export type ShowPosition = (position: Position, minZoom?: number) => void;

/** Restores, moves and saves the camera. `area` changes only when the map comes to rest. */
export function useMapCamera() {
  const chartRef = useRef<MapPageHostHandle>(null);
  const [initialCamera] = useState(getLastCamera);
  const [area, setArea] = useState<MapArea>({ center: initialCamera });

  const showPosition: ShowPosition = useCallback((position, minZoom = 0) => {
    chartRef.current?.moveTo(position, Math.max(getLastCamera().zoom, minZoom));
  }, []);

  function recordViewport(viewport: Viewport, insets: VerticalInsets): void {
    saveCamera(viewport);
    // A request for the default view would be aborted at once, which closes its warm connection.
    const isMovingToBoat = !area.bounds && isDefaultCamera(viewport) && boatState.position !== null;
    if (!isMovingToBoat) setPlaceViewport(viewport.bounds);
    setArea({ center: getUncoveredCenter(viewport, insets), bounds: viewport.bounds });
  }

  return { chartRef, initialCamera, area, showPosition, recordViewport };
}
