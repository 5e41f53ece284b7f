const PAGE_SIZE = 20;

/**
 * Returns a reader of the newest `pageCount` pages of sessions. It reads each page once, and again
 * only after the records have changed.
 */
export default function createSessionPager() {
  let cache = { changeCount: null, pages: [] };

  async function appendPages(records, pages, pageCount) {
    const cursor = pages[pages.length - 1]?.nextCursor;
    if (pages.length >= pageCount || cursor === null) {
      return pages;
    }
    const page = await records.listSessionPage({ cursor, limit: PAGE_SIZE });
    return appendPages(records, [...pages, page], pageCount);
  }

  return async function readPages(records, pageCount) {
    const changeCount = records.getChangeCount();
    const validPages = cache.changeCount === changeCount ? cache.pages : [];
    const pages = await appendPages(records, validPages, pageCount);
    cache = { changeCount, pages };
    return {
      sessions: pages.flatMap(page => page.sessions),
      pageCount: pages.length,
      hasNextPage: pages[pages.length - 1].nextCursor !== null,
    };
  };
}
