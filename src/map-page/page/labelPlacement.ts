/** Greedy label placement, in pixels. */
import { type Box, intersectsBox } from '@/map-page/chartTile';
import type { Point } from '@/map-page/tileGrid';

const LABEL_PADDING = 3;

export type Side = 'center' | 'right' | 'left' | 'above' | 'below';

export type LabelRequest = {
  anchor: Point;
  width: number;
  height: number;
  /** The distance from the anchor to the label, on any side other than `center`. */
  gap: number;
  /** In order of preference. */
  sides: readonly Side[];
  /** Drops the label if the edge of the view would clip it. */
  mustFit?: boolean;
};

export function createBox({ x, y }: Point, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function getCenterOffset({ width, height, gap }: LabelRequest, side: Side): Point {
  const x = { right: gap + width / 2, left: -gap - width / 2, center: 0, above: 0, below: 0 };
  const y = { below: gap + height / 2, above: -gap - height / 2, center: 0, right: 0, left: 0 };
  return { x: x[side], y: y[side] };
}

/**
 * Returns the offset from the anchor to the centre of the label, and appends its box to
 * `occupiedBoxes`. Returns null when every side collides. The side that `view` clips least wins.
 */
export function placeLabel(request: LabelRequest, occupiedBoxes: Box[], view: Box): Point | null {
  const { anchor, width, height } = request;
  const options = request.sides
    .map((side) => {
      const offset = getCenterOffset(request, side);
      const center = { x: anchor.x + offset.x, y: anchor.y + offset.y };
      return { offset, center, box: createBox(center, width, height) };
    })
    .filter(({ box }) => !occupiedBoxes.some((other) => intersectsBox(box, other)));
  const getOverflow = ({ left, right }: Box) => Math.max(0, view.left - left, right - view.right);
  // The sort is stable, so the order of `sides` decides among those that fit.
  const [choice] = options.sort(
    (first, second) => getOverflow(first.box) - getOverflow(second.box),
  );
  if (!choice || (request.mustFit && getOverflow(choice.box) > 0)) return null;
  occupiedBoxes.push(createBox(choice.center, width + 2 * LABEL_PADDING, height + LABEL_PADDING));
  return choice.offset;
}
