import { api, WALLET_TAGS } from '../api';
import { fetchAllPages } from '../pagination';
import { updateCachedPasses } from '../Passes/passesApi';

/** @import { Mutation, Query, Schemas } from '../endpointTypes' */

const TRANSFER_TAGS = [...WALLET_TAGS, 'Transfer'];

const getTransferUrl = (token) => `/transfers/${encodeURIComponent(token)}`;

function defineTransferAction(action) {
  return {
    query: (token) => ({
      url: `${getTransferUrl(token)}/${action}`,
      method: 'POST',
      isAction: true,
    }),
    invalidatesTags: TRANSFER_TAGS,
  };
}

const transfersApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<{pass: Schemas['Pass']} & Schemas['SplitRequest'], Schemas['SplitResult']>} */
    splitPass: build.mutation({
      query: ({ pass, portions }) => ({
        url: `/passes/${pass.id}/split`,
        method: 'POST',
        body: { portions },
        isAction: true,
      }),
      invalidatesTags: WALLET_TAGS,
      onQueryStarted: updateCachedPasses(({ pass }, { passes }) => ({
        removedIds: [pass.id],
        addedPasses: passes,
      })),
    }),
    /** @type {Mutation<string[], Schemas['Pass']>} */
    mergePasses: build.mutation({
      query: (passIds) => ({
        url: '/passes/merge',
        method: 'POST',
        body: { passIds },
        isAction: true,
      }),
      invalidatesTags: WALLET_TAGS,
      onQueryStarted: updateCachedPasses((passIds, pass) => ({
        removedIds: passIds,
        addedPasses: [pass],
      })),
    }),
    /** @type {Mutation<Schemas['Pass'], Schemas['Pass']>} */
    refundPass: build.mutation({
      query: (pass) => ({ url: `/passes/${pass.id}/refund`, method: 'POST', isAction: true }),
      invalidatesTags: WALLET_TAGS,
      onQueryStarted: updateCachedPasses((pass) => ({ removedIds: [pass.id] })),
    }),
    /** @type {Mutation<Schemas['SendRequest'], Schemas['Transfer']>} */
    sendFuel: build.mutation({
      query: (body) => ({ url: '/transfers', method: 'POST', body, isAction: true }),
      invalidatesTags: TRANSFER_TAGS,
      onQueryStarted: updateCachedPasses(({ passId }) => ({ removedIds: [passId] })),
    }),
    /** @type {Mutation<string, Schemas['Transfer']>} */
    claimTransfer: build.mutation(defineTransferAction('claim')),
    /** @type {Mutation<string, Schemas['Transfer']>} */
    declineTransfer: build.mutation(defineTransferAction('decline')),
    /** @type {Mutation<string, Schemas['Transfer']>} */
    cancelTransfer: build.mutation(defineTransferAction('cancel')),
    /** @type {Query<string, Schemas['Transfer']>} */
    getTransfer: build.query({
      query: (token) => ({ url: getTransferUrl(token) }),
      providesTags: ['Transfer'],
    }),
    /** @type {Query<string, Schemas['Transfer']>} */
    getPassTransfer: build.query({
      query: (passId) => ({ url: `/passes/${passId}/transfer` }),
      providesTags: ['Transfer'],
    }),
    /** @type {Query<void, Schemas['Transfer'][]>} */
    getIncomingTransfers: build.query({
      queryFn: (_arg, _queryApi, _extraOptions, baseQuery) =>
        fetchAllPages(baseQuery, { url: '/transfers/incoming' }),
      providesTags: ['Transfer'],
    }),
    /** @type {Query<void, Schemas['Transfer'][]>} */
    getTransferOutcomes: build.query({
      query: () => ({ url: '/transfers/outcomes' }),
      transformResponse: (page) => page.results,
      providesTags: ['Transfer'],
    }),
  }),
});

export const {
  useCancelTransferMutation,
  useClaimTransferMutation,
  useDeclineTransferMutation,
  useGetIncomingTransfersQuery,
  useGetPassTransferQuery,
  useGetTransferOutcomesQuery,
  useGetTransferQuery,
  useMergePassesMutation,
  useRefundPassMutation,
  useSendFuelMutation,
  useSplitPassMutation,
} = transfersApi;
