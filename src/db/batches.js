import {chunk} from '../utils/lists';

/** How many notes long work holds in memory at once. */
export const BATCH_SIZE = 200;

export async function inBatches(items, work, onProgress) {
  let done = 0;
  for (const batch of chunk(items, BATCH_SIZE)) {
    await work(batch);
    done += batch.length;
    onProgress?.(done / items.length);
  }
}

/** Calls `work` on page after page. `readPage` gets the last row so far. */
export async function inPages(readPage, work) {
  let rows = await readPage();
  while (rows.length > 0) {
    await work(rows);
    rows = await readPage(rows.at(-1));
  }
}
