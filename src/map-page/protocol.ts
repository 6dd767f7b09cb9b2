/** The messages from the app to the page. `pageMessages.ts` has the opposite direction. */
import type { Bounds, Position } from '@/geo/position';
import type { ColorScheme } from '@/ui/theme/tokens';

export const MIN_ZOOM = 3;
/** The shoreline is accurate to about 55 m, which is 30 px at this zoom. */
export const CHART_MAX_ZOOM = 16;

export type Camera = Position & { zoom: number };
export type Viewport = Camera & { bounds: Bounds };
export type Insets = { top: number; right: number; bottom: number; left: number };

export type MapStyle = 'chart' | 'satellite';
export type PinType = 'anchorage' | 'marina' | 'port';

export type ChartPin = Position & {
  id: string;
  name: string;
  type: PinType;
  /** A higher value is drawn on top and labelled first. */
  popularity?: number;
  hasWarning?: boolean;
  /** The place is still in the write queue. */
  isPending?: boolean;
};

/** See `pinColumns.ts`. */
export type PinColumns = {
  ids: string[];
  names: string[];
  lats: number[];
  lons: number[];
  popularities: number[];
  flags: number[];
};

/** Without `type`, the pin is neutral: it marks a position that is not a place. */
export type DraggablePin = Position & { type?: PinType };

export type Boat = Position & {
  accuracyM: number | null;
  /** Null or negative when unknown. */
  headingDeg: number | null;
};

export type ImagerySet = { id: string; bounds: Bounds; minZoom: number; maxZoom: number };

export type Appearance = { mapStyle: MapStyle; colorScheme: ColorScheme; imagery: ImagerySet[] };

/** Accessible names. `{count}` and `{heading}` are replaced by the page. */
export type PageStrings = Record<
  'boat' | 'boatWithHeading' | 'cluster' | 'draggablePin' | 'pending' | 'warning',
  string
>;

export type CameraTarget =
  | { kind: 'position'; position: Position; zoom?: number }
  | { kind: 'bounds'; bounds: Bounds; maxZoom: number };

export type InitMessage = {
  type: 'init';
  camera: Camera;
  appearance: Appearance;
  isInteractive: boolean;
  strings: PageStrings;
};

export type AppMessage =
  | InitMessage
  | { type: 'appearance'; appearance: Appearance }
  | { type: 'insets'; insets: Insets }
  | { type: 'pins'; columns: PinColumns }
  | { type: 'selection'; pin: ChartPin | null }
  | { type: 'boat'; boat: Boat | null }
  | { type: 'draggablePin'; pin: DraggablePin | null }
  | { type: 'camera'; target: CameraTarget }
  | { type: 'tile'; key: string; base64: string };
