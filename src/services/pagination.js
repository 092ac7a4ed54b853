/** The `infiniteQueryOptions` of a `{results, next}` list; `pageParam` is the cursor. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.next,
};

/** The rows of an infinite query's `data`. */
export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.results) ?? [];
}

/** The `queryFn` result for every page of a list, as one array. */
export async function fetchAllPages(baseQuery, { url, params }) {
  const rows = [];
  let cursor = null;
  do {
    const { data, error } = await baseQuery({ url, params: { ...params, cursor } });
    if (error) {
      return { error };
    }
    rows.push(...data.results);
    cursor = data.next;
  } while (cursor);
  return { data: rows };
}
