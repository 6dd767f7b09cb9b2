// The grid of the place index. Must match `server/roadstead/places/index/grid.py`.
import type { Bounds, Position } from '@/geo';

const CELLS_PER_DEGREE = 4;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
const CELL_SIZE_DEGREES = 1 / CELLS_PER_DEGREE;

/** A block is the unit of storage. Its 256 cells are also the most that one request may name. */
const CELLS_PER_BLOCK_EDGE = 16;

export function getCellKey({ lat, lon }: Position): number {
  const row = Math.floor((lat + 90) * CELLS_PER_DEGREE);
  return row * CELLS_PER_ROW + Math.floor((lon + 180) * CELLS_PER_DEGREE);
}

/** Returns the cell's south-west corner. */
export function getCellOrigin(cellKey: number): Position {
  return {
    lat: Math.floor(cellKey / CELLS_PER_ROW) / CELLS_PER_DEGREE - 90,
    lon: (cellKey % CELLS_PER_ROW) / CELLS_PER_DEGREE - 180,
  };
}

export function isCellInBounds(cellKey: number, { west, south, east, north }: Bounds): boolean {
  const { lat, lon } = getCellOrigin(cellKey);
  return (
    lat <= north && lat + CELL_SIZE_DEGREES > south && lon <= east && lon + CELL_SIZE_DEGREES > west
  );
}

export function getBlockName(cellKey: number): string {
  const row = Math.floor(cellKey / CELLS_PER_ROW / CELLS_PER_BLOCK_EDGE);
  return `${row}_${Math.floor((cellKey % CELLS_PER_ROW) / CELLS_PER_BLOCK_EDGE)}`;
}
