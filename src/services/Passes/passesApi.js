import { api } from '../api';
import { cursorPagination, fetchAllPages } from '../pagination';

/** @import { Mutation, PagedQuery, Query, Schemas } from '../endpointTypes' */

const CURRENT_STATUSES = 'active,pending_transfer';
const PAST_STATUSES = 'consumed,merged,split,expired,void';

/**
 * An `onQueryStarted` that applies `describeChange(arg, response)`, which returns
 * `{removedIds, addedPasses}`, to the cached passes. The removed passes' codes are already
 * invalid, so the cache must not depend on the refetch succeeding.
 */
export function updateCachedPasses(describeChange) {
  return async (arg, { dispatch, queryFulfilled }) => {
    const result = await queryFulfilled.catch(() => null);
    if (!result) {
      return;
    }
    const { removedIds, addedPasses = [] } = describeChange(arg, result.data);
    const staleIds = new Set([...removedIds, ...addedPasses.map((pass) => pass.id)]);
    dispatch(
      passesApi.util.updateQueryData('getCurrentPasses', undefined, (passes) => [
        ...addedPasses,
        ...passes.filter((pass) => !staleIds.has(pass.id)),
      ]),
    );
  };
}

export const passesApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Every page, so that every code is available offline.
    /** @type {Query<void, Schemas['Pass'][]>} */
    getCurrentPasses: build.query({
      queryFn: (_arg, _queryApi, _extraOptions, baseQuery) =>
        fetchAllPages(baseQuery, { url: '/passes', params: { status: CURRENT_STATUSES } }),
      providesTags: ['Pass'],
    }),
    /** @type {PagedQuery<void, Schemas['Pass']>} */
    getPastPasses: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: '/passes',
        params: { status: PAST_STATUSES, cursor: pageParam },
      }),
      providesTags: ['Pass'],
    }),
    /** @type {Query<string, Schemas['Pass']>} */
    getPass: build.query({
      query: (passId) => ({ url: `/passes/${passId}` }),
      providesTags: ['Pass'],
    }),
    /** @type {PagedQuery<string, Schemas['Redemption']>} */
    getPassRedemptions: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: passId, pageParam }) => ({
        url: `/passes/${passId}/redemptions`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Redemption'],
    }),
    /** @type {Mutation<string, Schemas['Pass']>} */
    replacePassCode: build.mutation({
      query: (passId) => ({ url: `/passes/${passId}/replace-code`, method: 'POST' }),
      invalidatesTags: ['Pass'],
      // The old code is already invalid, so the cache must not depend on the refetch succeeding.
      async onQueryStarted(passId, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          const replacePass = (passes) =>
            passes.map((pass) => (pass.id === passId ? result.data : pass));
          dispatch(passesApi.util.updateQueryData('getCurrentPasses', undefined, replacePass));
        }
      },
    }),
  }),
});

export const {
  useGetCurrentPassesQuery,
  useGetPastPassesInfiniteQuery,
  useGetPassQuery,
  useGetPassRedemptionsInfiniteQuery,
  useReplacePassCodeMutation,
} = passesApi;
