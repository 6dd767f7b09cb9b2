export { ChartThumbnail } from '@/chart/components/ChartThumbnail';
export {
  ChartView,
  type ChartViewHandle,
  type ChartViewProps,
  PLACE_ZOOM,
} from '@/chart/components/ChartView';
export {
  downloadAreaTiles,
  estimateAreaTiles,
  InsufficientStorageError,
  releaseAreaTiles,
  type TileArea,
  type TileProgress,
} from '@/chart/tiles/areaTiles';
export type { Boat, Camera, ChartPin, DraggablePin, MapStyle, Viewport } from '@/map-page/protocol';
