import { api, WALLET_TAGS } from '../api';
import { cursorPagination, fetchAllPages } from '../pagination';
import { updateCachedPasses } from '../Passes/passesApi';

// With 'Pass', every live event and every movement of litres refreshes a query.
const FLEET_TAGS = ['Pass', 'Recipient'];

const nameCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

function defineListByName(url) {
  return async (_arg, _queryApi, _extraOptions, baseQuery) => {
    const result = await fetchAllPages(baseQuery, { url });
    result.data?.sort((first, second) => nameCollator.compare(first.name, second.name));
    return result;
  };
}

export const fleetsApi = api.enhanceEndpoints({ addTagTypes: ['Recipient'] }).injectEndpoints({
  endpoints: (build) => ({
    getFleet: build.query({
      query: () => ({ url: '/fleet' }),
      providesTags: FLEET_TAGS,
      keepUnusedDataFor: Infinity,
    }),
    getRecipients: build.query({
      queryFn: defineListByName('/recipients'),
      providesTags: ['Recipient'],
      keepUnusedDataFor: Infinity,
    }),
    saveRecipient: build.mutation({
      query: ({ id, ...body }) =>
        id
          ? { url: `/recipients/${id}`, method: 'PUT', body }
          : { url: '/recipients', method: 'POST', body, isAction: true },
      invalidatesTags: ['Recipient'],
    }),
    removeRecipient: build.mutation({
      query: (recipientId) => ({ url: `/recipients/${recipientId}`, method: 'DELETE' }),
      invalidatesTags: FLEET_TAGS,
    }),
    getBatches: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/batches', params: { cursor: pageParam } }),
      providesTags: FLEET_TAGS,
    }),
    getBatch: build.query({
      query: (batchId) => ({ url: `/batches/${batchId}` }),
      providesTags: FLEET_TAGS,
    }),
    sendBatch: build.mutation({
      query: (body) => ({ url: '/batches', method: 'POST', body, isAction: true }),
      // A refusal can mean that a recipient was removed on another phone.
      invalidatesTags: [...WALLET_TAGS, 'Recipient'],
      onQueryStarted: updateCachedPasses((_body, batch) => ({ removedIds: batch.sourcePassIds })),
    }),
    getDrivers: build.query({
      queryFn: defineListByName('/drivers'),
      providesTags: FLEET_TAGS,
      keepUnusedDataFor: Infinity,
    }),
    getDriver: build.query({
      query: (recipientId) => ({ url: `/drivers/${recipientId}` }),
      providesTags: FLEET_TAGS,
    }),
    getDriverRedemptions: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: recipientId, pageParam }) => ({
        url: `/drivers/${recipientId}/redemptions`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Redemption'],
    }),
    // Mutations, so that a statement or a voucher never comes from the cache.
    downloadDriverStatement: build.mutation({
      query: (month) => ({ url: '/drivers/statement', params: { month } }),
    }),
    downloadDriverPass: build.mutation({ query: (passId) => ({ url: `/passes/${passId}` }) }),
    resendDriverCode: build.mutation({
      query: (passId) => ({
        url: `/driver-passes/${passId}/resend-code`,
        method: 'POST',
        isAction: true,
      }),
    }),
    revokeDriverPass: build.mutation({
      query: (passId) => ({ url: `/driver-passes/${passId}/revoke`, method: 'POST' }),
      invalidatesTags: WALLET_TAGS,
    }),
  }),
});

export const {
  useDownloadDriverPassMutation,
  useDownloadDriverStatementMutation,
  useGetBatchesInfiniteQuery,
  useGetBatchQuery,
  useGetDriverQuery,
  useGetDriverRedemptionsInfiniteQuery,
  useGetDriversQuery,
  useGetFleetQuery,
  useGetRecipientsQuery,
  useRemoveRecipientMutation,
  useResendDriverCodeMutation,
  useRevokeDriverPassMutation,
  useSaveRecipientMutation,
  useSendBatchMutation,
} = fleetsApi;
