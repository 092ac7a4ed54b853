import { api, WALLET_TAGS } from '../api';
import { fetchAllPages } from '../pagination';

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

function definePurchaseAction(action) {
  return {
    query: ({ purchaseId, ...body }) => ({
      url: `${buildPurchaseUrl(purchaseId)}/${action}`,
      method: 'POST',
      body,
      timeout: PROVIDER_TIMEOUT_MS,
    }),
    // A refusal can mean that the purchase changed at the provider.
    invalidatesTags: (_result, error) => (error ? [...WALLET_TAGS, 'Purchase'] : WALLET_TAGS),
    onQueryStarted: cachePurchase,
  };
}

export const purchasesApi = api
  .enhanceEndpoints({ addTagTypes: ['OfferedMethod', 'SavedMethod'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getPrices: build.query({
        query: () => ({ url: '/prices' }),
        transformResponse: selectResults,
        providesTags: ['Price'],
        keepUnusedDataFor: Infinity,
      }),
      getOfferedMethods: build.query({
        query: () => ({ url: '/purchases/methods' }),
        transformResponse: selectResults,
        providesTags: ['OfferedMethod'],
        keepUnusedDataFor: Infinity,
      }),
      getPendingPurchases: build.query({
        queryFn: (_arg, _queryApi, _extraOptions, baseQuery) =>
          fetchAllPages(baseQuery, { url: '/purchases/pending' }),
        providesTags: ['Purchase'],
      }),
      getPurchase: build.query({
        query: (purchaseId) => ({ url: buildPurchaseUrl(purchaseId) }),
        providesTags: ['Purchase'],
        onQueryStarted: refreshWalletOnOutcome,
      }),
      createPurchase: build.mutation({
        query: (body) => ({ url: '/purchases', method: 'POST', body, isAction: true }),
        invalidatesTags: (_result, error) =>
          error
            ? [...WALLET_TAGS, 'OfferedMethod', 'Price', 'Purchase', 'SavedMethod']
            : WALLET_TAGS,
        onQueryStarted: cachePurchase,
      }),
      submitPaymentCode: build.mutation(definePurchaseAction('otp')),
      cancelPurchase: build.mutation(definePurchaseAction('cancel')),
      retryPurchase: build.mutation(definePurchaseAction('retry')),

      getSavedMethods: build.query({
        query: () => ({ url: '/payment-methods' }),
        transformResponse: selectResults,
        // A payment can save its method, and always refreshes the user.
        providesTags: ['Me', 'SavedMethod'],
        keepUnusedDataFor: Infinity,
      }),
      addWallet: build.mutation({
        query: (body) => ({ url: '/payment-methods', method: 'POST', body }),
        invalidatesTags: ['SavedMethod'],
      }),
      setDefaultMethod: build.mutation({
        query: (id) => ({ url: `/payment-methods/${id}/default`, method: 'POST' }),
        invalidatesTags: ['SavedMethod'],
      }),
      removeSavedMethod: build.mutation({
        query: (id) => ({ url: `/payment-methods/${id}`, method: 'DELETE' }),
        invalidatesTags: ['SavedMethod'],
      }),
    }),
  });

export const {
  useAddWalletMutation,
  useCancelPurchaseMutation,
  useCreatePurchaseMutation,
  useGetOfferedMethodsQuery,
  useGetPendingPurchasesQuery,
  useGetPricesQuery,
  useGetPurchaseQuery,
  useGetSavedMethodsQuery,
  useRemoveSavedMethodMutation,
  useRetryPurchaseMutation,
  useSetDefaultMethodMutation,
  useSubmitPaymentCodeMutation,
} = purchasesApi;
