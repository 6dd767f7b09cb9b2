import { setStringAsync } from 'expo-clipboard';

import { formatCoordinates } from '@/geo';
import { i18n } from '@/i18n';
import type { PlaceSummary } from '@/places/types';
import { getAdapters } from '@/platform/adapters';
import { playSelectionHaptic, showToast } from '@/ui';

/** Five decimals of a degree are about one metre. */
const DEGREE_DECIMALS = 5;

export async function copyCoordinates(place: PlaceSummary): Promise<void> {
  await setStringAsync(formatCoordinates(place));
  playSelectionHaptic();
  showToast(i18n.t('placeDetail:coordinatesCopied'), { tone: 'success' });
}

/** Shares degrees and minutes for a chart plotter, and decimal degrees for a map app. */
export async function shareCoordinates(place: PlaceSummary): Promise<void> {
  const text = i18n.t('placeDetail:share.text', {
    name: place.name,
    coordinates: formatCoordinates(place),
    decimalDegrees: [place.lat, place.lon]
      .map((value) => value.toFixed(DEGREE_DECIMALS))
      .join(', '),
  });
  try {
    await getAdapters().shareText(text);
  } catch {
    showToast(i18n.t('placeDetail:share.failed'), { tone: 'error' });
  }
}
