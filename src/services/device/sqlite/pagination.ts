import type { ResultPage } from '../../repository/pagination';
import type { SqlParameters } from './sqlClient';

/** Returns the query parameters that `getCursor` produced for the previous page's last row. */
export function parseCursor(cursor: string | null): SqlParameters | null {
  return cursor === null ? null : JSON.parse(cursor);
}

/** `rows` must be selected with a limit of `limit + 1`; the extra row proves that a page follows. */
export function createResultPage<Row, Item>(
  rows: Row[],
  limit: number,
  parseRow: (row: Row) => Item,
  getCursor: (lastRow: Row) => SqlParameters,
): ResultPage<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(parseRow),
    nextCursor: lastRow ? JSON.stringify(getCursor(lastRow)) : null,
  };
}
