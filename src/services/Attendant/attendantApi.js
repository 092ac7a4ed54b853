import { api } from '../api';
import { fetchAllPages } from '../pagination';

// A customer is waiting, and both requests have an offline alternative.
const FORECOURT_TIMEOUT_MS = 6_000;

const buildPost = (url, body, timeout) => ({ url, method: 'POST', body, timeout });

export const attendantApi = api.injectEndpoints({
  endpoints: (build) => ({
    linkAttendant: build.mutation({
      query: (body) => buildPost('/attendant/link', body),
      invalidatesTags: ['Me'],
    }),
    leaveStation: build.mutation({
      query: () => buildPost('/attendant/leave'),
      invalidatesTags: ['Me'],
    }),
    // Its argument, the station's id, is only the cache key.
    getStock: build.query({
      query: () => ({ url: '/attendant/stock' }),
      providesTags: ['Station'],
      keepUnusedDataFor: Infinity,
    }),
    updateStock: build.mutation({
      query: ({ grade, inStock }) => ({
        url: '/attendant/stock',
        method: 'PUT',
        body: { grade, inStock },
      }),
      invalidatesTags: ['Station'],
      onQueryStarted({ stationId, grade, inStock }, { dispatch, queryFulfilled }) {
        const optimisticUpdate = dispatch(
          attendantApi.util.updateQueryData('getStock', stationId, ({ grades }) => ({
            grades: inStock ? [...grades, grade] : grades.filter((other) => other !== grade),
          })),
        );
        queryFulfilled.catch(optimisticUpdate.undo);
      },
    }),
    getOfflineSettings: build.query({
      query: () => ({ url: '/attendant/offline-settings' }),
    }),
    getRevocationPage: build.query({
      query: (cursor) => ({ url: '/attendant/revocations', params: { cursor } }),
    }),
    getShiftRedemptions: build.query({
      // The argument is the station's id, which only separates the cache entries.
      queryFn: (_stationId, _queryApi, _options, baseQuery) =>
        fetchAllPages(baseQuery, { url: '/attendant/redemptions' }),
      providesTags: ['Redemption'],
    }),
    lookUpPass: build.mutation({
      query: (body) => buildPost('/redemptions/lookup', body, FORECOURT_TIMEOUT_MS),
    }),
    createRedemption: build.mutation({
      query: (body) => buildPost('/redemptions', body, FORECOURT_TIMEOUT_MS),
    }),
    syncRedemptions: build.mutation({
      query: (body) => buildPost('/redemptions/sync', body),
    }),
    reverseRedemption: build.mutation({
      query: (id) => buildPost(`/redemptions/${id}/reverse`),
      invalidatesTags: ['Redemption'],
    }),
  }),
});

export const {
  useLinkAttendantMutation,
  useLeaveStationMutation,
  useGetStockQuery,
  useUpdateStockMutation,
  useGetShiftRedemptionsQuery,
} = attendantApi;
