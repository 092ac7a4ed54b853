import { api } from '../api';

/** @import { Mutation, Query, Schemas } from '../endpointTypes' */

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<void, Schemas['DeletionCheck']>} */
    getDeletionCheck: build.query({
      query: () => ({ url: '/me/deletion-check' }),
      providesTags: ['Me', 'Pass', 'Purchase'],
    }),
    /** @type {Mutation<string, void>} */
    deleteAccount: build.mutation({
      query: (confirmedCredit) => ({
        url: '/me',
        method: 'DELETE',
        params: { confirmedCredit },
        isAction: true,
      }),
      // After a success the session is gone, so there is nothing to fetch.
      invalidatesTags: (_result, error) => (error ? ['Me'] : []),
    }),
    /** @type {Query<void, Schemas['SupportContacts']>} */
    getSupportContacts: build.query({ query: () => ({ url: '/support' }) }),
  }),
});

export const { useGetDeletionCheckQuery, useDeleteAccountMutation, useGetSupportContactsQuery } =
  profileApi;
