import { api, WALLET_TAGS } from '../api';
import { cursorPagination } from '../pagination';

/** @import { Mutation, PagedQuery, Query, Schemas } from '../endpointTypes' */

/** Shows the server's answer at once, also if the refetch fails. */
async function cachePayout(_arg, { dispatch, queryFulfilled }) {
  const { data: payout } = await queryFulfilled.catch(() => ({}));
  if (payout) {
    const insertPayout = (payouts) => [payout, ...payouts.filter(({ id }) => id !== payout.id)];
    dispatch(api.util.updateQueryData('getRecentPayouts', undefined, insertPayout));
  }
}

export const supportApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {PagedQuery<void, Schemas['Case']>} */
    getCases: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/cases', params: { cursor: pageParam } }),
      providesTags: ['Support'],
    }),
    // The argument is a receipt's `refId`.
    /** @type {Query<string, Schemas['Case'] | null>} */
    getLatestCase: build.query({
      query: (subjectId) => ({ url: '/cases', params: { subjectId } }),
      transformResponse: (response) => response.results[0] ?? null,
      providesTags: ['Support'],
    }),
    /** @type {Query<string, Schemas['Case']>} */
    getCase: build.query({
      query: (caseId) => ({ url: `/cases/${caseId}` }),
      providesTags: ['Support'],
    }),
    /** @type {Mutation<Schemas['ProblemReportRequest'], Schemas['Case']>} */
    openCase: build.mutation({
      query: (body) => ({ url: '/cases', method: 'POST', body, isAction: true }),
      invalidatesTags: ['Support'],
    }),
    /** @type {Query<void, Schemas['Payout'][]>} */
    getRecentPayouts: build.query({
      query: () => ({ url: '/payouts' }),
      transformResponse: (response) => response.results,
      providesTags: ['Support'],
    }),
    /** @type {Mutation<Schemas['PayoutRequest'], Schemas['Payout']>} */
    requestPayout: build.mutation({
      query: (body) => ({ url: '/payouts', method: 'POST', body, isAction: true }),
      invalidatesTags: [...WALLET_TAGS, 'Support'],
      onQueryStarted: cachePayout,
    }),
    /** @type {Mutation<string, Schemas['Payout']>} */
    cancelPayout: build.mutation({
      query: (payoutId) => ({ url: `/payouts/${payoutId}/cancel`, method: 'POST', isAction: true }),
      invalidatesTags: [...WALLET_TAGS, 'Support'],
      onQueryStarted: cachePayout,
    }),
  }),
});

export const {
  useGetCasesInfiniteQuery,
  useGetLatestCaseQuery,
  useGetCaseQuery,
  useOpenCaseMutation,
  useGetRecentPayoutsQuery,
  useRequestPayoutMutation,
  useCancelPayoutMutation,
} = supportApi;
