import { api } from '../api';
import { cursorPagination, flattenPages } from '../pagination';

/** @import { Mutation, PagedQuery, Query, QueryParams, Schemas } from '../endpointTypes' */

const STATEMENT_POLL_INTERVAL_MS = 1000;
const MAX_STATEMENT_POLL_COUNT = 30;
const STATEMENT_TIMEOUT_ERROR = { code: 'statement_timeout' };
const ENTRY_NOT_FOUND_ERROR = { status: 404, code: 'activity_not_found' };

async function fetchEntry({ activityId, refId, type }, baseQuery) {
  if (activityId) {
    return baseQuery({ url: `/activity/${activityId}` });
  }
  const { data, error } = await baseQuery({ url: '/activity', params: { refId, type } });
  const entry = data?.results[0];
  return entry ? { data: entry } : { error: error ?? ENTRY_NOT_FOUND_ERROR };
}

/** Requests a statement, waits for the server's job, and returns the result with the CSV text. */
async function fetchStatement(month, baseQuery) {
  let result = await baseQuery({ url: '/statements', method: 'POST', body: { month } });
  for (let pollCount = 0; result.data && !result.data.isReady; pollCount += 1) {
    if (pollCount === MAX_STATEMENT_POLL_COUNT) {
      return { error: STATEMENT_TIMEOUT_ERROR };
    }
    await new Promise((resolve) => setTimeout(resolve, STATEMENT_POLL_INTERVAL_MS));
    result = await baseQuery({ url: `/statements/${result.data.id}` });
  }
  return result.error ? result : baseQuery({ url: `/statements/${result.data.id}/file` });
}

export const activityApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {PagedQuery<QueryParams<'/activity'>, Schemas['ActivityEntry']>} */
    getActivity: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: filters, pageParam }) => ({
        url: '/activity',
        params: { ...filters, cursor: pageParam },
      }),
      providesTags: ['Activity'],
      keepUnusedDataFor: Infinity,
    }),
    /** @type {Query<{activityId: string} | {refId: string, type: string}, Schemas['ActivityEntry']>} */
    getActivityEntry: build.query({
      queryFn: (key, _queryApi, _extraOptions, baseQuery) => fetchEntry(key, baseQuery),
      providesTags: ['Activity'],
    }),
    /** @type {Query<QueryParams<'/activity/totals'>, Schemas['MonthTotals'][]>} */
    getMonthTotals: build.query({
      query: (params) => ({ url: '/activity/totals', params }),
      transformResponse: (response) => response.results,
      providesTags: ['Activity'],
      keepUnusedDataFor: Infinity,
    }),
    /** @type {Query<void, Schemas['Seller']>} */
    getSeller: build.query({ query: () => ({ url: '/seller' }), keepUnusedDataFor: Infinity }),
    /** @type {Mutation<string, string>} */
    downloadStatement: build.mutation({
      queryFn: (month, _queryApi, _extraOptions, baseQuery) => fetchStatement(month, baseQuery),
    }),
  }),
});

/** The entry for `{activityId}`, or for `{refId}` and comma-separated `type`s, from any cached list. */
export function selectListedEntry(state, { activityId, refId, type }) {
  const { getActivity } = activityApi.endpoints;
  return activityApi.util
    .selectCachedArgsForQuery(state, getActivity.name)
    .flatMap((filters) => flattenPages(getActivity.select(filters)(state).data))
    .find(
      (entry) =>
        entry.id === activityId || (entry.refId === refId && type.split(',').includes(entry.type)),
    );
}

/** Converts stored totals of version 1, which had no refunds or savings. */
export function migrateMonthTotals(record) {
  const figures = {
    refunded: '0.00',
    fillCount: 0,
    pumpValue: '0.00',
    cost: '0.00',
    saved: '0.00',
  };
  return { ...record, value: record.value.map((totals) => ({ ...totals, ...figures })) };
}

export const {
  useGetActivityInfiniteQuery,
  useGetActivityEntryQuery,
  useGetMonthTotalsQuery,
  useGetSellerQuery,
  useDownloadStatementMutation,
} = activityApi;
