import { createPlace, getButton } from './support/contributions';
import { expect, test } from './support/fixtures';
import { createMember } from './support/server';

/** Shorter than the polling interval, so that only the stream can satisfy it. */
const STREAM_TIMEOUT = { timeout: 5_000 };

test("another member's view, favourite and review appear live", async ({
  app,
  page,
  openOtherApp,
}) => {
  const [member, visitor] = await Promise.all([createMember(), createMember()]);
  const placeId = await createPlace(member, { name: 'Counted Cove', lat: 37.35, lon: 23.5 });
  const card = page.getByRole('group', { name: 'Counted Cove' });
  await app.open('/my-places', { member });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(card).toContainText('Views, 7 d0Views, 30 d0Favourites0Reviews0');

  const other = await openOtherApp(`/places/${placeId}`, { member: visitor });
  await getButton(other.page, 'Save to favourites').click();
  await expect(card).toContainText('Views, 7 d1Views, 30 d1Favourites1', STREAM_TIMEOUT);

  await visitor.api.POST('/places/{place_id}/reviews', {
    params: { path: { place_id: placeId } },
    body: { stars: 4, text: 'Good holding in sand.' },
  });
  await expect(card).toContainText(/4\.0.*Reviews1/, STREAM_TIMEOUT);
});
