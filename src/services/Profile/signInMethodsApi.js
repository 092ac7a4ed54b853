import { api } from '../api';

/** @import { Mutation, Query, Schemas } from '../endpointTypes' */

const buildPost = (url) => (body) => ({ url, method: 'POST', body });
const buildAction = (url) => (body) => ({ url, method: 'POST', body, isAction: true });

export const signInMethodsApi = api.enhanceEndpoints({ addTagTypes: ['Passkey'] }).injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<void, Schemas['Providers']['providers']>} */
    getSocialProviders: build.query({
      query: () => ({ url: '/auth/social/providers' }),
      transformResponse: ({ providers }) => providers,
    }),
    /** @type {Mutation<void, Schemas['Nonce']>} */
    createNonce: build.mutation({ query: buildPost('/auth/social/nonce') }),
    /** @type {Mutation<Schemas['SocialSignInRequest'], Schemas['SocialSignInResult']>} */
    verifySocialCredential: build.mutation({ query: buildAction('/auth/social/verify') }),
    /** @type {Mutation<Schemas['SocialCredentialRequest'], Schemas['User']>} */
    linkIdentity: build.mutation({ query: buildAction('/me/identities'), invalidatesTags: ['Me'] }),
    /** @type {Mutation<Schemas['IdentityTicketRequest'], Schemas['User']>} */
    redeemIdentityTicket: build.mutation({
      query: buildAction('/me/identity-tickets'),
      invalidatesTags: ['Me'],
    }),
    /** @type {Mutation<string, void>} */
    unlinkIdentity: build.mutation({
      query: (provider) => ({
        url: `/me/identities/${provider}`,
        method: 'DELETE',
        isAction: true,
      }),
      invalidatesTags: ['Me'],
    }),

    /** @type {Mutation<void, Schemas['PasskeyOptions']>} */
    createPasskeySignInOptions: build.mutation({ query: buildPost('/auth/passkeys/options') }),
    /** @type {Mutation<Schemas['PasskeySignInRequest'], Schemas['SignIn']>} */
    verifyPasskey: build.mutation({ query: buildAction('/auth/passkeys/verify') }),
    /** @type {Mutation<void, Schemas['PasskeyOptions']>} */
    createPasskeyOptions: build.mutation({ query: buildPost('/me/passkeys/options') }),
    /** @type {Query<void, Schemas['Passkey'][]>} */
    getPasskeys: build.query({
      query: () => ({ url: '/me/passkeys' }),
      transformResponse: ({ results }) => results,
      providesTags: ['Passkey'],
    }),
    /** @type {Mutation<Schemas['NewPasskeyRequest'], Schemas['Passkey']>} */
    registerPasskey: build.mutation({
      query: buildAction('/me/passkeys'),
      invalidatesTags: ['Me', 'Passkey'],
    }),
    /** @type {Mutation<{id: string, label: string}, Schemas['Passkey']>} */
    renamePasskey: build.mutation({
      query: ({ id, label }) => ({
        url: `/me/passkeys/${id}`,
        method: 'PATCH',
        body: { label },
        isAction: true,
      }),
      invalidatesTags: ['Passkey'],
    }),
    /** @type {Mutation<string, void>} */
    removePasskey: build.mutation({
      query: (id) => ({ url: `/me/passkeys/${id}`, method: 'DELETE', isAction: true }),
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
