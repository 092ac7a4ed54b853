import { api } from '../api';
import { buildAction, buildPost } from '../requests';

/** @import { Mutation, Query, Schemas } from '../endpointTypes' */

export const signInMethodsApi = api.enhanceEndpoints({ addTagTypes: ['Passkey'] }).injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<void, Schemas['Providers']['providers']>} */
    getSocialProviders: build.query({
      query: () => ({ url: '/auth/social/providers' }),
      transformResponse: ({ providers }) => providers,
    }),
    /** @type {Mutation<void, Schemas['Nonce']>} */
    createNonce: build.mutation({ query: (body) => buildPost('/auth/social/nonce', body) }),
    /** @type {Mutation<Schemas['SocialSignInRequest'], Schemas['SocialSignInResult']>} */
    verifySocialCredential: build.mutation({
      query: (body) => buildAction('/auth/social/verify', body),
    }),
    /** @type {Mutation<Schemas['SocialCredentialRequest'], Schemas['User']>} */
    linkIdentity: build.mutation({
      query: (body) => buildAction('/me/identities', body),
      invalidatesTags: ['Me'],
    }),
    /** @type {Mutation<Schemas['IdentityTicketRequest'], Schemas['User']>} */
    redeemIdentityTicket: build.mutation({
      query: (body) => buildAction('/me/identity-tickets', body),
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
    createPasskeySignInOptions: build.mutation({
      query: (body) => buildPost('/auth/passkeys/options', body),
    }),
    /** @type {Mutation<Schemas['PasskeySignInRequest'], Schemas['SignIn']>} */
    verifyPasskey: build.mutation({ query: (body) => buildAction('/auth/passkeys/verify', body) }),
    /** @type {Mutation<void, Schemas['PasskeyOptions']>} */
    createPasskeyOptions: build.mutation({
      query: (body) => buildPost('/me/passkeys/options', body),
    }),
    /** @type {Query<void, Schemas['Passkey'][]>} */
    getPasskeys: build.query({
      query: () => ({ url: '/me/passkeys' }),
      transformResponse: ({ results }) => results,
      providesTags: ['Passkey'],
    }),
    /** @type {Mutation<Schemas['NewPasskeyRequest'], Schemas['Passkey']>} */
    registerPasskey: build.mutation({
      query: (body) => buildAction('/me/passkeys', body),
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
