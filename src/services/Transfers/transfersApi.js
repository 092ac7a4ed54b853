import { api, WALLET_TAGS } from '../api';
import { fetchAllPages } from '../pagination';
import { updateCachedPasses } from '../Passes/passesApi';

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
    splitPass: build.mutation({
      query: ({ passId, ...body }) => ({
        url: `/passes/${passId}/split`,
        method: 'POST',
        body,
        isAction: true,
      }),
      invalidatesTags: WALLET_TAGS,
      onQueryStarted: updateCachedPasses(({ passId }, { passes }) => ({
        removedIds: [passId],
        addedPasses: passes,
      })),
    }),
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
    refundPass: build.mutation({
      query: (pass) => ({ url: `/passes/${pass.id}/refund`, method: 'POST', isAction: true }),
      invalidatesTags: WALLET_TAGS,
      onQueryStarted: updateCachedPasses((pass) => ({ removedIds: [pass.id] })),
    }),
    sendFuel: build.mutation({
      query: (body) => ({ url: '/transfers', method: 'POST', body, isAction: true }),
      invalidatesTags: TRANSFER_TAGS,
      onQueryStarted: updateCachedPasses(({ passId }) => ({ removedIds: [passId] })),
    }),
    claimTransfer: build.mutation(defineTransferAction('claim')),
    declineTransfer: build.mutation(defineTransferAction('decline')),
    cancelTransfer: build.mutation(defineTransferAction('cancel')),
    getTransfer: build.query({
      query: (token) => ({ url: getTransferUrl(token) }),
      providesTags: ['Transfer'],
    }),
    getPassTransfer: build.query({
      query: (passId) => ({ url: `/passes/${passId}/transfer` }),
      providesTags: ['Transfer'],
    }),
    getIncomingTransfers: build.query({
      queryFn: (_arg, _queryApi, _extraOptions, baseQuery) =>
        fetchAllPages(baseQuery, { url: '/transfers/incoming' }),
      providesTags: ['Transfer'],
    }),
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
