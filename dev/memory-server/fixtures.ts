const resetFunctions: (() => void)[] = [];
let lastId = 0;

/** Returns an array of rows that `resetFixtures` refills from `createRows`. Change it in place. */
export function defineFixture<Row>(createRows: () => Row[]): Row[] {
  const rows = createRows();
  resetFunctions.push(() => rows.splice(0, rows.length, ...createRows()));
  return rows;
}

export function resetFixtures(): void {
  lastId = 0;
  resetFunctions.forEach((reset) => reset());
}

/** Returns an id above those of the fixtures. */
export function createId(): string {
  lastId += 1;
  return String(1000 + lastId);
}

export function removeRows<Row>(rows: Row[], isRemoved: (row: Row) => boolean): void {
  rows.splice(0, rows.length, ...rows.filter((row) => !isRemoved(row)));
}
