import { api, WALLET_TAGS } from '../api';
import { fetchAllPages } from '../pagination';

/** @import { Mutation, Query, Schemas } from '../endpointTypes' */
/** @typedef {{purchaseId: string}} PurchaseArg */

// The server may call the provider twice within one of these requests.
const PROVIDER_TIMEOUT_MS = 45_000;

const selectResults = ({ results }) => results;
const buildPurchaseUrl = (purchaseId) => `/purchases/${encodeURIComponent(purchaseId)}`;

async function cachePurchase(_arg, { dispatch, queryFulfilled }) {
  const purchase = (await queryFulfilled.catch(() => null))?.data;
  if (purchase) {
    const entry = { endpointName: 'getPurchase', arg: purchase.id, value: purchase };
    dispatch(api.util.upsertQueryEntries([entry]));
  }
}

async function refreshWalletOnOutcome(_arg, { dispatch, getCacheEntry, queryFulfilled }) {
  const previous = getCacheEntry().data;
  const current = (await queryFulfilled.catch(() => null))?.data;
  const hasChanged =
    current?.status !== previous?.status || current?.creditedAmount !== previous?.creditedAmount;
  if (current && current.status !== 'pending' && hasChanged) {
    dispatch(api.util.invalidateTags(WALLET_TAGS));
  }
}

function definePurchaseAction(action, { isAction = false } = {}) {
  return {
    query: ({ purchaseId, ...body }) => ({
      url: `${buildPurchaseUrl(purchaseId)}/${action}`,
      method: 'POST',
      body,
      timeout: PROVIDER_TIMEOUT_MS,
      isAction,
    }),
    // A refusal can mean that the purchase changed at the provider.
    invalidatesTags: (_result, error) => (error ? [...WALLET_TAGS, 'Purchase'] : WALLET_TAGS),
    onQueryStarted: cachePurchase,
  };
}

const listOrderTags = (_result, error) =>
  error ? [...WALLET_TAGS, 'OfferedMethod', 'Price', 'Purchase', 'SavedMethod'] : WALLET_TAGS;

export const purchasesApi = api
  .enhanceEndpoints({ addTagTypes: ['OfferedMethod', 'SavedMethod'] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** @type {Query<void, Schemas['Price'][]>} */
      getPrices: build.query({
        query: () => ({ url: '/prices' }),
        transformResponse: selectResults,
        providesTags: ['Price'],
        keepUnusedDataFor: Infinity,
      }),
      /** @type {Query<void, Schemas['PastPrice'][]>} */
      getPriceHistory: build.query({
        query: () => ({ url: '/prices/history' }),
        transformResponse: selectResults,
        providesTags: ['Price'],
      }),
      /** @type {Query<void, Schemas['BuyerDefaults']>} */
      getBuyerDefaults: build.query({
        query: () => ({ url: '/purchases/defaults' }),
        providesTags: ['Me', 'Purchase', 'SavedMethod'],
      }),
      /** @type {Query<void, Schemas['OfferedMethod'][]>} */
      getOfferedMethods: build.query({
        query: () => ({ url: '/purchases/methods' }),
        transformResponse: selectResults,
        providesTags: ['OfferedMethod'],
        keepUnusedDataFor: Infinity,
      }),
      /** @type {Query<void, Schemas['Purchase'][]>} */
      getPendingPurchases: build.query({
        queryFn: (_arg, _queryApi, _extraOptions, baseQuery) =>
          fetchAllPages(baseQuery, { url: '/purchases/pending' }),
        providesTags: ['Purchase'],
      }),
      /** @type {Query<string, Schemas['Purchase']>} */
      getPurchase: build.query({
        query: (purchaseId) => ({ url: buildPurchaseUrl(purchaseId) }),
        providesTags: ['Purchase'],
        onQueryStarted: refreshWalletOnOutcome,
      }),
      /** @type {Mutation<Schemas['OrderRequest'], Schemas['Purchase']>} */
      createPurchase: build.mutation({
        query: (body) => ({ url: '/purchases', method: 'POST', body, isAction: true }),
        invalidatesTags: listOrderTags,
        onQueryStarted: cachePurchase,
      }),
      /** @type {Mutation<Schemas['BulkOrderRequest'], Schemas['BulkOrderResult']>} */
      createBulkOrder: build.mutation({
        query: (body) => ({ url: '/purchases/bulk', method: 'POST', body, isAction: true }),
        invalidatesTags: listOrderTags,
      }),
      // Not a stored action: the code must not be kept. Polling shows a lost response's outcome.
      /** @type {Mutation<PurchaseArg & Schemas['OtpRequest'], Schemas['Purchase']>} */
      submitPaymentCode: build.mutation(definePurchaseAction('otp')),
      /** @type {Mutation<PurchaseArg, Schemas['Purchase']>} */
      checkPurchase: build.mutation(definePurchaseAction('check')),
      /** @type {Mutation<PurchaseArg, Schemas['Purchase']>} */
      cancelPurchase: build.mutation(definePurchaseAction('cancel', { isAction: true })),
      /** @type {Mutation<PurchaseArg & Schemas['ConfirmationRequest'], Schemas['Purchase']>} */
      retryPurchase: build.mutation(definePurchaseAction('retry', { isAction: true })),

      /** @type {Query<void, Schemas['BankTransfer']>} */
      getBankTransfer: build.query({
        query: () => ({ url: '/bank-transfer' }),
        providesTags: ['Me'],
      }),
      /** @type {Query<void, Schemas['SavedMethod'][]>} */
      getSavedMethods: build.query({
        query: () => ({ url: '/payment-methods' }),
        transformResponse: selectResults,
        // A payment can save its method, and always refreshes the user.
        providesTags: ['Me', 'SavedMethod'],
        keepUnusedDataFor: Infinity,
      }),
      /** @type {Mutation<Schemas['WalletRequest'], Schemas['SavedMethod']>} */
      addWallet: build.mutation({
        query: (body) => ({ url: '/payment-methods', method: 'POST', body, isAction: true }),
        invalidatesTags: ['SavedMethod'],
      }),
      /** @type {Mutation<string, Schemas['SavedMethod']>} */
      setDefaultMethod: build.mutation({
        query: (id) => ({ url: `/payment-methods/${id}/default`, method: 'POST', isAction: true }),
        invalidatesTags: ['SavedMethod'],
      }),
      /** @type {Mutation<string, void>} */
      removeSavedMethod: build.mutation({
        query: (id) => ({ url: `/payment-methods/${id}`, method: 'DELETE', isAction: true }),
        invalidatesTags: ['SavedMethod'],
      }),
    }),
  });

export const {
  useAddWalletMutation,
  useCancelPurchaseMutation,
  useCheckPurchaseMutation,
  useCreateBulkOrderMutation,
  useCreatePurchaseMutation,
  useGetBankTransferQuery,
  useGetBuyerDefaultsQuery,
  useGetOfferedMethodsQuery,
  useGetPendingPurchasesQuery,
  useGetPriceHistoryQuery,
  useGetPricesQuery,
  useGetPurchaseQuery,
  useGetSavedMethodsQuery,
  useRemoveSavedMethodMutation,
  useRetryPurchaseMutation,
  useSetDefaultMethodMutation,
  useSubmitPaymentCodeMutation,
} = purchasesApi;
