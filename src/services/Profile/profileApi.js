import { api } from '../api';
import { fetchAllPages } from '../pagination';

export const profileApi = api.enhanceEndpoints({ addTagTypes: ['Session'] }).injectEndpoints({
  endpoints: (build) => ({
    getSessions: build.query({
      queryFn: (_arg, _queryApi, _options, baseQuery) =>
        fetchAllPages(baseQuery, { url: '/me/sessions' }),
      providesTags: ['Session'],
    }),
    revokeSession: build.mutation({
      query: (id) => ({ url: `/me/sessions/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Session'],
    }),
    getDeletionCheck: build.query({
      query: () => ({ url: '/me/deletion-check' }),
      providesTags: ['Me', 'Pass', 'Purchase'],
    }),
    deleteAccount: build.mutation({
      query: (confirmedCredit) => ({ url: '/me', method: 'DELETE', params: { confirmedCredit } }),
      // After a success the session is gone, so there is nothing to fetch.
      invalidatesTags: (_result, error) => (error ? ['Me'] : []),
    }),
    getSupportContacts: build.query({ query: () => ({ url: '/support' }) }),
  }),
});

export const {
  useGetSessionsQuery,
  useRevokeSessionMutation,
  useGetDeletionCheckQuery,
  useDeleteAccountMutation,
  useGetSupportContactsQuery,
} = profileApi;
