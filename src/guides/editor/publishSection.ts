import { api, unwrapResponse } from '@/api/client';
import { ApiError } from '@/api/errors';
import { createGuideUpdate, type SectionFormValues } from '@/guides/editor/sectionForm';
import { replaceCachedGuide } from '@/guides/queries';
import type { Guide } from '@/guides/types';

type PublishResult = { status: 'published' } | { status: 'conflict'; latestVersion: number };

/** Publishes the edit. Either way the cache then holds the server's current guide. */
export async function publishSection(
  guide: Guide,
  values: SectionFormValues,
): Promise<PublishResult> {
  const params = { path: { country_code: guide.countryCode } };
  const body = createGuideUpdate(guide, values);
  try {
    replaceCachedGuide(await unwrapResponse(api.PUT('/guides/{country_code}', { params, body })));
    return { status: 'published' };
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'edit_conflict')) throw error;
    const latestGuide = await unwrapResponse(api.GET('/guides/{country_code}', { params }));
    replaceCachedGuide(latestGuide);
    return { status: 'conflict', latestVersion: latestGuide.version };
  }
}
