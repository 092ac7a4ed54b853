import { api } from '../api';
import { fetchAllPages } from '../pagination';
import { buildAction, buildPost } from '../requests';

/** @import { Mutation, Query, Schemas } from '../endpointTypes' */

export const attendantApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<Schemas['LinkAttendantRequest'], Schemas['User']>} */
    linkAttendant: build.mutation({
      query: (body) => buildAction('/attendant/link', body),
      invalidatesTags: ['Me'],
    }),
    /** @type {Mutation<void, Schemas['User']>} */
    leaveStation: build.mutation({
      query: () => buildAction('/attendant/leave'),
      invalidatesTags: ['Me'],
    }),
    // Its argument, the station's id, is only the cache key.
    /** @type {Query<string, Schemas['Stock']>} */
    getStock: build.query({
      query: () => ({ url: '/attendant/stock' }),
      providesTags: ['Station'],
      keepUnusedDataFor: Infinity,
    }),
    /** @type {Mutation<Schemas['StockChangeRequest'] & {stationId: string}, Schemas['Stock']>} */
    updateStock: build.mutation({
      query: ({ grade, inStock }) => ({
        ...buildAction('/attendant/stock', { grade, inStock }),
        method: 'PUT',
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
    /** @type {Query<void, Schemas['OfflineSettings']>} */
    getOfflineSettings: build.query({
      query: () => ({ url: '/attendant/offline-settings' }),
    }),
    /** @type {Query<string | null, Schemas['RevocationPage']>} */
    getRevocationPage: build.query({
      query: (cursor) => ({ url: '/attendant/revocations', params: { cursor } }),
    }),
    // Its argument, the station's id, is only the cache key.
    /** @type {Query<string, Schemas['Redemption'][]>} */
    getRecentRedemptions: build.query({
      queryFn: (_stationId, _queryApi, _options, baseQuery) =>
        fetchAllPages(baseQuery, { url: '/attendant/redemptions' }),
      providesTags: ['Redemption'],
    }),
    /** @type {Mutation<Schemas['LookupRequest'], Schemas['LookupResult']>} */
    lookUpPass: build.mutation({
      query: (body) => buildPost('/redemptions/lookup', body),
    }),
    /** @type {Mutation<string, void>} */
    cancelReservation: build.mutation({
      query: (id) => ({ url: `/reservations/${id}`, method: 'DELETE' }),
    }),
    /** @type {Mutation<Schemas['SyncRequest'], Schemas['SyncResults']>} */
    syncRedemptions: build.mutation({
      query: (body) => buildPost('/redemptions/sync', body),
    }),
    /** @type {Mutation<{id: string, litres: string}, Schemas['Redemption']>} */
    correctRedemption: build.mutation({
      query: ({ id, litres }) => buildAction(`/redemptions/${id}/correct`, { litres }),
    }),
    /** @type {Mutation<{id: string}, Schemas['Redemption']>} */
    reverseRedemption: build.mutation({
      query: ({ id }) => buildAction(`/redemptions/${id}/reverse`),
    }),
    /** @type {Mutation<Schemas['ShiftSync'], Schemas['ShiftSync']>} */
    syncShifts: build.mutation({
      query: (body) => buildPost('/attendant/shifts/sync', body),
    }),
    /** @type {Mutation<void, Schemas['OwnPumpCode']>} */
    createPumpCode: build.mutation({
      query: () => buildPost('/attendant/pump-codes'),
    }),
    // The server's `offer` event invalidates this tag.
    /** @type {Query<string, Schemas['OwnPumpCode']>} */
    getPumpCodeOffer: build.query({
      query: (id) => ({ url: `/attendant/pump-codes/${id}` }),
      providesTags: ['Redemption'],
    }),
  }),
});

export const {
  useLinkAttendantMutation,
  useLeaveStationMutation,
  useGetStockQuery,
  useUpdateStockMutation,
  useGetRecentRedemptionsQuery,
  useCreatePumpCodeMutation,
  useGetPumpCodeOfferQuery,
} = attendantApi;
