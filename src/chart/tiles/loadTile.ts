import { downloadTile } from '@/chart/tiles/tileDownloads';
import { readStoredTile } from '@/chart/tiles/tileFiles';
import { formatTileKey, listLineage, type TileId } from '@/map-page/tileGrid';

type Options = {
  /** Ancestors below this zoom are of no use to the caller. */
  minZoom: number;
  signal: AbortSignal;
  /** Called with the nearest stored tile, then with a more detailed one if it is downloaded. */
  onTile(id: TileId, base64: string): void;
};

/** Loads a tile, or its nearest ancestor where the server has none. Rejects if a request fails. */
export async function loadTile(id: TileId, { minZoom, signal, onTile }: Options): Promise<void> {
  const unstoredIds: TileId[] = [];
  for (const candidate of listLineage(id, minZoom)) {
    const base64 = await readStoredTile(formatTileKey(candidate));
    if (signal.aborted) return;
    if (base64 !== null) {
      onTile(candidate, base64);
      break;
    }
    unstoredIds.push(candidate);
  }
  for (const candidate of unstoredIds) {
    const base64 = await downloadTile(candidate, signal);
    if (signal.aborted) return;
    if (base64 !== null) return onTile(candidate, base64);
  }
}
