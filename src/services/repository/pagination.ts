export interface Pagination {
  /** `nextCursor` of the previous page, or null for the first page. */
  cursor: string | null;
  limit: number;
}

export interface ResultPage<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}
