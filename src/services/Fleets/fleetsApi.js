import { api, WALLET_TAGS } from '../api';
import { cursorPagination, fetchAllPages } from '../pagination';
import { updateCachedPasses } from '../Passes/passesApi';

/** @import { Mutation, PagedQuery, Query, Schemas } from '../endpointTypes' */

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
    /** @type {Query<void, Schemas['Fleet']>} */
    getFleet: build.query({
      query: () => ({ url: '/fleet' }),
      providesTags: FLEET_TAGS,
      keepUnusedDataFor: Infinity,
    }),
    /** @type {Query<void, Schemas['Recipient'][]>} */
    getRecipients: build.query({
      queryFn: defineListByName('/recipients'),
      providesTags: ['Recipient'],
      keepUnusedDataFor: Infinity,
    }),
    /** @type {Mutation<{id?: string} & Schemas['PatchedRecipientRequest'], Schemas['Recipient']>} */
    saveRecipient: build.mutation({
      query: ({ id, ...body }) => ({
        url: id ? `/recipients/${id}` : '/recipients',
        method: id ? 'PATCH' : 'POST',
        body,
        isAction: true,
      }),
      invalidatesTags: ['Recipient'],
    }),
    /** @type {Mutation<string, void>} */
    removeRecipient: build.mutation({
      query: (recipientId) => ({
        url: `/recipients/${recipientId}`,
        method: 'DELETE',
        isAction: true,
      }),
      invalidatesTags: FLEET_TAGS,
    }),
    /** @type {Mutation<Schemas['ImportSourceRequest'], Schemas['Import']>} */
    previewImport: build.mutation({
      query: (body) => ({ url: '/recipients/import/preview', method: 'POST', body }),
    }),
    /** @type {Mutation<Schemas['ImportSourceRequest'], Schemas['Import']>} */
    importRecipients: build.mutation({
      query: (body) => ({ url: '/recipients/import', method: 'POST', body, isAction: true }),
      invalidatesTags: ['Recipient'],
    }),
    /** @type {PagedQuery<void, Schemas['Batch']>} */
    getBatches: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/batches', params: { cursor: pageParam } }),
      providesTags: FLEET_TAGS,
    }),
    /** @type {Query<string, Schemas['BatchDetail']>} */
    getBatch: build.query({
      query: (batchId) => ({ url: `/batches/${batchId}` }),
      providesTags: FLEET_TAGS,
    }),
    /** @type {Query<Schemas['BatchPlanRequest'], Schemas['BatchPreview']>} */
    getBatchPreview: build.query({
      query: (body) => ({ url: '/batches/preview', method: 'POST', body }),
      keepUnusedDataFor: 0,
    }),
    /** @type {Mutation<Schemas['SendBatchRequest'], Schemas['Batch']>} */
    sendBatch: build.mutation({
      query: (body) => ({ url: '/batches', method: 'POST', body, isAction: true }),
      // A refusal can mean that a recipient was removed on another phone.
      invalidatesTags: [...WALLET_TAGS, 'Recipient'],
      onQueryStarted: updateCachedPasses((_body, batch) => ({ removedIds: batch.sourcePassIds })),
    }),
    /** @type {Query<void, Schemas['Driver'][]>} */
    getDrivers: build.query({
      queryFn: defineListByName('/drivers'),
      providesTags: FLEET_TAGS,
      keepUnusedDataFor: Infinity,
    }),
    /** @type {Query<string, Schemas['DriverDetail']>} */
    getDriver: build.query({
      query: (recipientId) => ({ url: `/drivers/${recipientId}` }),
      providesTags: FLEET_TAGS,
    }),
    /** @type {PagedQuery<string, Schemas['DriverRedemption']>} */
    getDriverRedemptions: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: recipientId, pageParam }) => ({
        url: `/drivers/${recipientId}/redemptions`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Redemption'],
    }),
    // Mutations, so that a statement or a voucher never comes from the cache.
    /** @type {Mutation<string, string>} */
    downloadDriverStatement: build.mutation({
      query: (month) => ({ url: '/drivers/statement', params: { month } }),
    }),
    /** @type {Mutation<string, Schemas['Pass']>} */
    downloadDriverPass: build.mutation({ query: (passId) => ({ url: `/passes/${passId}` }) }),
    /** @type {Mutation<string, void>} */
    resendDriverCode: build.mutation({
      query: (passId) => ({
        url: `/driver-passes/${passId}/resend-code`,
        method: 'POST',
        isAction: true,
      }),
    }),
    /** @type {Mutation<string, Schemas['TakeBack']>} */
    revokeDriverPass: build.mutation({
      query: (passId) => ({
        url: `/driver-passes/${passId}/revoke`,
        method: 'POST',
        isAction: true,
      }),
      invalidatesTags: WALLET_TAGS,
    }),
  }),
});

export const {
  useDownloadDriverPassMutation,
  useDownloadDriverStatementMutation,
  useGetBatchesInfiniteQuery,
  useGetBatchPreviewQuery,
  useGetBatchQuery,
  useGetDriverQuery,
  useGetDriverRedemptionsInfiniteQuery,
  useGetDriversQuery,
  useGetFleetQuery,
  useGetRecipientsQuery,
  useImportRecipientsMutation,
  usePreviewImportMutation,
  useRemoveRecipientMutation,
  useResendDriverCodeMutation,
  useRevokeDriverPassMutation,
  useSaveRecipientMutation,
  useSendBatchMutation,
} = fleetsApi;
