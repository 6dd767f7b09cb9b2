import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getLastMapMessage } from '../support/chart';
import { pressButton, renderMap } from '../support/map';
import { goOffline } from '../support/network';
import { advanceTime, renderApp } from '../support/render';

async function enterText(text: string): Promise<void> {
  const field = screen.getByRole('searchbox');
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  await advanceTime(500);
}

test('a result shows its type, country and distance', async () => {
  await renderMap();

  await enterText('abelike');

  expect(screen.getByRole('button', { name: /Abelike Bay/ })).toHaveTextContent(
    /Anchorage · Greece.*2\.4 NM/,
  );
});

test('choosing a result centres and selects the place', async () => {
  await renderMap();
  await enterText('clifton');

  await pressButton(/Clifton Harbour/);

  expect(getLastMapMessage('selection')?.pin?.name).toBe('Clifton Harbour');
  expect(getLastMapMessage('camera')?.target).toMatchObject({ position: { lon: -61.4135 } });
});

test('pasted coordinates move the map and mark the position', async () => {
  await renderMap();

  await enterText("N 12° 30.000' W 061° 15.000'");

  const position = { lat: 12.5, lon: -61.25 };
  expect(getLastMapMessage('camera')?.target).toMatchObject({ position });
  expect(getLastMapMessage('draggablePin')?.pin).toMatchObject(position);
});

test('typed coordinates move the map only when submitted', async () => {
  await renderMap();
  await enterText('12.5, -61.');
  await enterText('12.5, -61.2');
  expect(getLastMapMessage('draggablePin')?.pin).toBeNull();

  fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  expect(getLastMapMessage('draggablePin')?.pin).toMatchObject({ lat: 12.5, lon: -61.2 });
});

test('unreadable coordinates say so', async () => {
  await renderMap();

  await enterText('38 75.0 N 20 47.4 E');

  expect(screen.getByText('This position could not be read')).toBeOnTheScreen();
});

test('a name with no match says so', async () => {
  await renderMap();

  await enterText('atlantis');

  expect(await screen.findByText('No place called “atlantis”')).toBeOnTheScreen();
});

test('offline, the stored index is searched', async () => {
  await renderMap();
  await act(async () => goOffline());

  await enterText('vathi');

  expect(screen.getByText('Vathi Marina')).toBeOnTheScreen();
  expect(screen.getByText(/searching the places on your phone/)).toBeOnTheScreen();
});

test('offline with no index, the result is not reported as no match', async () => {
  goOffline();
  await renderApp();

  await enterText('vathi');

  expect(await screen.findByText('Not among the places on your phone')).toBeOnTheScreen();
});
