import type { Schemas } from '@/api/types';
import type { Bounds } from '@/geo';
import {
  type Block,
  listBlockNames,
  readBlock,
  readKnownCellKeys,
  writeBlock,
  writeKnownCellKeys,
} from '@/places/index/files';
import { getBlockName, isCellInBounds } from '@/places/index/grid';
import type { IndexContent } from '@/places/index/state';
import { decodePlaces, placeTableSchema, replaceCells } from '@/places/index/table';
import type { PlaceSummary } from '@/places/types';

/** Places from other responses, by id, which replace indexed rows. Null hides a row. */
type Overrides = Map<string, PlaceSummary | null>;

function createCellTag(generation: string, version: number): string {
  return `${generation}:${version}`;
}

/** Holds the place index in memory and in files. It sends no request. */
export class PlaceIndexStore {
  private readonly blocks = new Map<string, Block & { places: PlaceSummary[] }>();
  private knownCellKeys: number[] | undefined;
  private readonly overrides: Overrides = new Map();
  /** Reused until a row changes: a new array makes the map cluster every place again. */
  private places: PlaceSummary[] | undefined;

  /** Reads the last manifest's cell keys, and the blocks that have a cell in `bounds`. */
  async loadArea(bounds: Bounds | undefined): Promise<void> {
    this.knownCellKeys = await readKnownCellKeys();
    const keysInBounds = this.knownCellKeys?.filter((key) => bounds && isCellInBounds(key, bounds));
    const names = [...new Set(keysInBounds?.map(getBlockName))];
    await Promise.all(names.map((name) => this.loadBlock(name)));
  }

  /** Reads one file at a time, so that rendering and input can run between two files. */
  async loadRemainingBlocks(): Promise<void> {
    for (const name of await listBlockNames()) {
      if (!this.blocks.has(name)) await this.loadBlock(name);
    }
  }

  /** Records the manifest's cells, and returns the keys of those that differ from the phone's. */
  async compareManifest(manifest: Schemas['PlaceIndexManifest']): Promise<number[]> {
    let cellKey = 0;
    const versions = new Map(
      manifest.cellKeyDeltas.map((delta, row) => [(cellKey += delta), manifest.cellVersions[row]]),
    );
    this.knownCellKeys = [...versions.keys()];
    await writeKnownCellKeys(this.knownCellKeys);

    const storedKeys = [...this.blocks.values()].flatMap(({ cellTags }) =>
      Object.keys(cellTags).map(Number),
    );
    return [...new Set([...this.knownCellKeys, ...storedKeys])].filter(
      (key) => this.getCellTag(key) !== createCellTag(manifest.generation, versions.get(key) ?? 0),
    );
  }

  /** `cells` must all belong to one block. Throws, and changes nothing, if they are malformed. */
  async saveCells(generation: string, cells: Schemas['PlaceIndexCells']): Promise<void> {
    const update = placeTableSchema.parse(cells);
    const name = getBlockName(cells.cellKeys[0]);
    const oldBlock = this.blocks.get(name);
    const newTags = cells.cellKeys.map((key, row) => [
      key,
      createCellTag(generation, cells.cellVersions[row]),
    ]);
    const block = {
      cellTags: { ...oldBlock?.cellTags, ...Object.fromEntries(newTags) },
      table: oldBlock ? replaceCells(oldBlock.table, update, cells.cellKeys) : update,
    };
    this.setBlock(name, block);
    await writeBlock(name, block);
  }

  setOverride(id: string, place: PlaceSummary | null): void {
    this.overrides.set(id, place);
    this.places = undefined;
  }

  copyOverrides(): Overrides {
    return new Map(this.overrides);
  }

  /** Removes the entries of `overrides` that have not been replaced since they were copied. */
  removeOverrides(overrides: Overrides): void {
    overrides.forEach((place, id) => {
      if (this.overrides.get(id) !== place) return;
      this.overrides.delete(id);
      this.places = undefined;
    });
  }

  getContent(): Omit<IndexContent, 'isLoaded'> {
    this.places ??= this.listPlaces();
    return {
      places: this.places,
      missingCellKeys: this.knownCellKeys?.filter((key) => !this.getCellTag(key)) ?? null,
    };
  }

  private async loadBlock(name: string): Promise<void> {
    const block = await readBlock(name);
    if (block) this.setBlock(name, block);
  }

  private listPlaces(): PlaceSummary[] {
    const listedPlaces = [...this.overrides.values()].filter((place) => place !== null);
    // Until both of its cells are downloaded, a moved place is in two. Numbers hash faster than
    // the string ids, which matters while the app starts.
    const listedIds = new Set([...this.overrides.keys()].map(Number));
    for (const { table, places } of this.blocks.values()) {
      table.columns.id.forEach((id, row) => {
        if (!listedIds.has(id)) listedPlaces.push(places[row]);
        listedIds.add(id);
      });
    }
    return listedPlaces;
  }

  private getCellTag(cellKey: number): string | undefined {
    return this.blocks.get(getBlockName(cellKey))?.cellTags[cellKey];
  }

  private setBlock(name: string, block: Block): void {
    this.blocks.set(name, { ...block, places: decodePlaces(block.table) });
    this.places = undefined;
  }
}
