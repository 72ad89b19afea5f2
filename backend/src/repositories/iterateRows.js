const PAGE_ROW_COUNT = 500;

/**
 * Yields every row of a keyset-paginated query, holding no connection between pages.
 * `selectAfter(lastRow)` returns the ordered Drizzle query; `lastRow` is undefined for the first page.
 */
export async function* iterateRows(selectAfter) {
  let rows = [];
  do {
    rows = await selectAfter(rows.at(-1)).limit(PAGE_ROW_COUNT);
    yield* rows;
  } while (rows.length === PAGE_ROW_COUNT);
}
