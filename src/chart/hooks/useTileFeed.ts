import { useEffect, useMemo, useState } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { TileFeed, type TileStatus } from '@/chart/tiles/TileFeed';
import type { AppMessage } from '@/map-page/protocol';

const TILE_RETRY_INTERVAL_MS = 4_000;

export function useTileFeed(sendToPage: (message: AppMessage) => void) {
  const isOnline = useIsOnline();
  const [tileStatus, setTileStatus] = useState<TileStatus>('complete');
  const tileFeed = useMemo(
    () => new TileFeed((key, base64) => sendToPage({ type: 'tile', key, base64 }), setTileStatus),
    [sendToPage],
  );

  useEffect(() => () => tileFeed.setRequests([]), [tileFeed]);

  useEffect(() => {
    if (tileStatus !== 'failed' || !isOnline) return;
    const timer = setInterval(() => tileFeed.retryFailedRequests(), TILE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tileFeed, tileStatus, isOnline]);

  return { tileFeed, tileStatus };
}
