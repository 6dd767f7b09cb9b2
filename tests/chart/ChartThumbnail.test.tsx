import { act, screen, waitFor } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ChartThumbnail } from '@/chart';

import { goOffline, goOnline } from '../support/network';
import { renderWithProviders } from '../support/render';

test('offline with no stored tile, the chart is not drawn until the connection returns', async () => {
  goOffline();
  await renderWithProviders(
    <ChartThumbnail position={{ lat: 38.67, lon: 20.85 }} width={64} height={64} />,
  );
  expect(screen.UNSAFE_queryAllByType(Path)).toEqual([]);

  await act(async () => goOnline());

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Path).length).toBeGreaterThan(0));
});
