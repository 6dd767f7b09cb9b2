import { createBox, type LabelRequest, placeLabel } from '@/map-page/page/labelPlacement';

const VIEW = { left: 0, top: 0, right: 390, bottom: 844 };

function createRequest(x: number): LabelRequest {
  return { anchor: { x, y: 100 }, width: 80, height: 14, gap: 10, sides: ['right', 'left'] };
}

test('a label takes its next side when the first is occupied', () => {
  const occupiedBoxes = [createBox({ x: 250, y: 100 }, 30, 30)];

  expect(placeLabel(createRequest(200), occupiedBoxes, VIEW)).toEqual({ x: -50, y: 0 });
});

test('a label prefers a side that the edge of the screen does not cut', () => {
  expect(placeLabel(createRequest(350), [], VIEW)).toEqual({ x: -50, y: 0 });
});

test('a label that must fit is dropped when its only free side is clipped', () => {
  const occupiedBoxes = [createBox({ x: 300, y: 100 }, 30, 30)];

  expect(placeLabel({ ...createRequest(350), mustFit: true }, occupiedBoxes, VIEW)).toBeNull();
});

test('a label is dropped when earlier labels occupy every side', () => {
  const occupiedBoxes: ReturnType<typeof createBox>[] = [];
  placeLabel(createRequest(200), occupiedBoxes, VIEW);
  placeLabel(createRequest(200), occupiedBoxes, VIEW);

  expect(placeLabel(createRequest(200), occupiedBoxes, VIEW)).toBeNull();
});
