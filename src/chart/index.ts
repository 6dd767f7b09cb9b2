export { ChartThumbnail } from '@/chart/components/ChartThumbnail';
export {
  MapPageHost,
  type MapPageHostHandle,
  type MapPageHostProps,
  PLACE_ZOOM,
} from '@/chart/components/MapPageHost';
export {
  downloadAreaTiles,
  estimateAreaTiles,
  InsufficientStorageError,
  releaseAreaTiles,
  type TileArea,
  type TileProgress,
} from '@/chart/tiles/areaTiles';
export type { Boat, Camera, ChartPin, DraggablePin, MapStyle, Viewport } from '@/map-page/protocol';
