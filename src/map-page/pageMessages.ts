/** The messages from the page to the app. The page imports only the types, which keeps zod out. */
import { z } from 'zod';

const positionSchema = z.object({ lat: z.number(), lon: z.number() });

const viewportSchema = positionSchema.extend({
  zoom: z.number(),
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
});

const tileRequestSchema = z.object({
  key: z.string().regex(/^[a-z0-9-]+\/\d+\/\d+\/\d+$/),
  /** The zoom of the nearest ancestor that the page already has, or -1. */
  availableZoom: z.number(),
});

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('viewport'), viewport: viewportSchema }),
  z.object({ type: z.literal('pinPress'), id: z.string() }),
  z.object({ type: z.literal('mapPress'), position: positionSchema }),
  z.object({ type: z.literal('longPress'), position: positionSchema }),
  z.object({ type: z.literal('draggablePinMove'), position: positionSchema }),
  // Each list replaces the previous one, and starts at the centre of the view.
  z.object({ type: z.literal('tileRequests'), requests: z.array(tileRequestSchema) }),
]);

export type TileRequest = z.infer<typeof tileRequestSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;

/** Returns null for malformed JSON or a message outside the protocol. */
export function parsePageMessage(text: string): PageMessage | null {
  try {
    return pageMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
