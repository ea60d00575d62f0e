const PAGE_ROWS = 1000;

/** Every row of the list that `readPage({ limit, cursor })` reads. One page is in memory, and no connection is held between pages. */
export async function* everyRow(readPage) {
  let cursor;
  do {
    const page = await readPage({ limit: PAGE_ROWS, cursor });
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
