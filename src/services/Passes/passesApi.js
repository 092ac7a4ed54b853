import { original } from '@reduxjs/toolkit';

import { api } from '../api';
import { cursorPagination } from '../pagination';
import { applyPassChanges, fetchPassList } from './passList';

/** @import { Mutation, PagedQuery, Query, Schemas } from '../endpointTypes' */

const PAST_STATUSES = 'consumed,merged,split,expired,void';

/**
 * An `onQueryStarted` that applies `describeChange(arg, response)`, which returns
 * `{removedIds, addedPasses}`, to the cached passes. The replaced codes are already invalid, so the
 * cache must not depend on the refetch succeeding.
 *
 * A replayed response can be older than a list that was refreshed meanwhile, and no later refresh
 * would repeat the changes that it overwrote. Such a list is left to the mutation's refetch.
 */
export function updateCachedPasses(describeChange, { canBeReplayed = true } = {}) {
  return async (arg, { dispatch, getState, queryFulfilled }) => {
    const getCursor = () => selectPassList(getState()).data?.cursor;
    const initialCursor = getCursor();
    const result = await queryFulfilled.catch(() => null);
    const mayBeOutdated = canBeReplayed && getCursor() !== initialCursor;
    if (result && !mayBeOutdated) {
      const { removedIds, addedPasses: changedPasses } = describeChange(arg, result.data);
      dispatch(
        api.util.updateQueryData('getCurrentPasses', undefined, (list) => {
          list.passes = applyPassChanges(original(list).passes, { changedPasses, removedIds });
          list.isNewWallet = false;
        }),
      );
    }
  };
}

const describePass = (_arg, pass) => ({ addedPasses: [pass] });
const cachePass = updateCachedPasses(describePass);

function definePassHistory(path) {
  return {
    infiniteQueryOptions: cursorPagination,
    query: ({ queryArg: passId, pageParam }) => ({
      url: `/passes/${passId}/${path}`,
      params: { cursor: pageParam },
    }),
    providesTags: ['Redemption'],
  };
}

export const passesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<void, import('./passList').PassList>} */
    getCurrentPasses: build.query({
      queryFn: (_arg, { getState }, _extraOptions, baseQuery) =>
        fetchPassList(() => selectPassList(getState()).data, baseQuery),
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
    /** @type {Mutation<string, Schemas['Pass']>} */
    renewPassToken: build.mutation({
      query: (passId) => ({ url: `/passes/${passId}` }),
      onQueryStarted: updateCachedPasses(describePass, { canBeReplayed: false }),
    }),
    /** @type {PagedQuery<string, Schemas['OwnerRedemption']>} */
    getPassRedemptions: build.infiniteQuery(definePassHistory('redemptions')),
    /** @type {PagedQuery<string, Schemas['Movement']>} */
    getPassMovements: build.infiniteQuery(definePassHistory('movements')),
    /** @type {Mutation<string, Schemas['Pass']>} */
    replacePassCode: build.mutation({
      query: (passId) => ({
        url: `/passes/${passId}/replace-code`,
        method: 'POST',
        isAction: true,
      }),
      invalidatesTags: ['Pass'],
      onQueryStarted: cachePass,
    }),
    /** @type {Mutation<{passId: string, label: string}, Schemas['Pass']>} */
    setPassLabel: build.mutation({
      query: ({ passId, ...body }) => ({
        url: `/passes/${passId}`,
        method: 'PATCH',
        body,
        isAction: true,
      }),
      invalidatesTags: ['Pass'],
      onQueryStarted: cachePass,
    }),
  }),
});

const selectPassList = passesApi.endpoints.getCurrentPasses.select();

/** A thunk that downloads every pass again, because all of their tokens are outdated. */
export const reloadPasses = () => (dispatch) => {
  dispatch(
    api.util.updateQueryData('getCurrentPasses', undefined, (list) => {
      list.cursor = null;
    }),
  );
  dispatch(api.util.invalidateTags(['Pass']));
};

/** The query result whose `data` is the array of the user's active and sent passes. */
export function useGetCurrentPassesQuery() {
  const query = passesApi.useGetCurrentPassesQuery();
  return { ...query, data: query.data?.passes, isNewWallet: query.data?.isNewWallet };
}

export const {
  useGetPastPassesInfiniteQuery,
  useGetPassMovementsInfiniteQuery,
  useGetPassQuery,
  useGetPassRedemptionsInfiniteQuery,
  useRenewPassTokenMutation,
  useReplacePassCodeMutation,
  useSetPassLabelMutation,
} = passesApi;
