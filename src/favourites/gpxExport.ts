import anyAscii from 'any-ascii';

import { buildGpx, type ExportedPlace } from '@/favourites/gpx';
import { i18n } from '@/i18n';
import { getAdapters } from '@/platform/adapters';
import { settingsState } from '@/settings/store';
import { showToast } from '@/ui';

/** Chart plotters read FAT-formatted cards, and many accept only ASCII file names. */
function createFileName(name: string): string {
  const words = anyAscii(name).match(/[a-z0-9]+/gi) ?? ['place'];
  return `${words.join('-').toLowerCase().slice(0, 60)}.gpx`;
}

async function shareGpx(name: string, places: ExportedPlace[]): Promise<void> {
  try {
    await getAdapters().shareFile({
      fileName: createFileName(name),
      mimeType: 'application/gpx+xml',
      content: buildGpx(name, places, settingsState.depthUnit),
    });
  } catch {
    showToast(i18n.t('favourites:export.failed'), { tone: 'error' });
  }
}

export function exportPlaceAsGpx(place: ExportedPlace): Promise<void> {
  return shareGpx(place.name, [place]);
}

export function exportFavouritesAsGpx(places: ExportedPlace[]): Promise<void> {
  return shareGpx(i18n.t('favourites:export.listName'), places);
}
