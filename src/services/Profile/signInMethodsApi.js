import { api } from '../api';

const buildPost = (url) => (body) => ({ url, method: 'POST', body });

export const signInMethodsApi = api.enhanceEndpoints({ addTagTypes: ['Passkey'] }).injectEndpoints({
  endpoints: (build) => ({
    getSocialProviders: build.query({
      query: () => ({ url: '/auth/social/providers' }),
      transformResponse: ({ providers }) => providers,
    }),
    createNonce: build.mutation({ query: buildPost('/auth/social/nonce') }),
    verifySocialCredential: build.mutation({ query: buildPost('/auth/social/verify') }),
    linkIdentity: build.mutation({ query: buildPost('/me/identities'), invalidatesTags: ['Me'] }),
    redeemIdentityTicket: build.mutation({
      query: buildPost('/me/identity-tickets'),
      invalidatesTags: ['Me'],
    }),
    unlinkIdentity: build.mutation({
      query: (provider) => ({ url: `/me/identities/${provider}`, method: 'DELETE' }),
      invalidatesTags: ['Me'],
    }),

    createPasskeySignInOptions: build.mutation({ query: buildPost('/auth/passkeys/options') }),
    verifyPasskey: build.mutation({ query: buildPost('/auth/passkeys/verify') }),
    createPasskeyOptions: build.mutation({ query: buildPost('/me/passkeys/options') }),
    getPasskeys: build.query({
      query: () => ({ url: '/me/passkeys' }),
      transformResponse: ({ results }) => results,
      providesTags: ['Passkey'],
    }),
    registerPasskey: build.mutation({
      query: buildPost('/me/passkeys'),
      invalidatesTags: ['Me', 'Passkey'],
    }),
    renamePasskey: build.mutation({
      query: ({ id, label }) => ({ url: `/me/passkeys/${id}`, method: 'PATCH', body: { label } }),
      invalidatesTags: ['Passkey'],
    }),
    removePasskey: build.mutation({
      query: (id) => ({ url: `/me/passkeys/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Me', 'Passkey'],
    }),
  }),
});

export const {
  useGetSocialProvidersQuery,
  useUnlinkIdentityMutation,
  useGetPasskeysQuery,
  useRenamePasskeyMutation,
  useRemovePasskeyMutation,
} = signInMethodsApi;
