import { hashKey } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { getRetainedPath, removeStoredQuery } from '@/api/queryStorage';
import { releaseQueryData } from '@/api/retainedQueries';
import { removeThumbnailsExcept } from '@/media/thumbnails';
import { getAdapters } from '@/platform/adapters';
import { getBundleQueryKeys } from '@/saved-areas/bundles/entries';
import {
  type CollectionRecord,
  listThumbnailKeys,
  readAllRecords,
  readRecord,
  runSerially,
  writeRecord,
} from '@/saved-areas/bundles/records';

function listQueryKeys(placeIds: string[]) {
  return placeIds.flatMap((placeId) => Object.values(getBundleQueryKeys(placeId)));
}

async function removeFromRecord(record: CollectionRecord, placeIds: string[]): Promise<void> {
  if (!placeIds.some((placeId) => placeId in record.places)) return;
  placeIds.forEach((placeId) => delete record.places[placeId]);
  await writeRecord(record);
}

export function removeUnlistedThumbnails(): Promise<void> {
  return runSerially(async () =>
    removeThumbnailsExcept((await readAllRecords()).flatMap(listThumbnailKeys)),
  );
}

/** Reduces a collection to `keptIds`. Places that another collection lists keep their files. */
export async function releasePlacesExcept(collectionId: string, keptIds: string[]): Promise<void> {
  const hasReleased = await runSerially(async () => {
    const record = await readRecord(collectionId);
    const keptIdSet = new Set(keptIds);
    const releasedIds = Object.keys(record.places).filter((placeId) => !keptIdSet.has(placeId));
    if (releasedIds.length === 0) return false;

    const others = (await readAllRecords()).filter((other) => other.collectionId !== collectionId);
    const unlistedIds = releasedIds.filter((id) => !others.some(({ places }) => id in places));
    // `releaseQueryData` releases a whole collection only, so single files are removed here.
    for (const queryKey of listQueryKeys(unlistedIds)) {
      await getAdapters().fileStore.remove(await getRetainedPath(hashKey(queryKey)));
    }
    await removeFromRecord(record, releasedIds);
    if (Object.keys(record.places).length === 0) await releaseQueryData(collectionId);
    return true;
  });
  if (hasReleased) await removeUnlistedThumbnails();
}

/** Deletes places that the server no longer shows, from every collection and from the cache. */
export function deletePlaces(placeIds: string[]): Promise<void> {
  return runSerially(async () => {
    for (const record of await readAllRecords()) await removeFromRecord(record, placeIds);
    for (const queryKey of listQueryKeys(placeIds)) {
      await removeStoredQuery(hashKey(queryKey));
      queryClient.removeQueries({ queryKey, type: 'inactive' });
    }
  });
}
