import { api } from '../api';
import { fetchAllPages } from '../pagination';
import { buildAction } from '../requests';

/** @import { Mutation, Query, Schemas } from '../endpointTypes' */

// Every live event invalidates 'Me', so the list of sessions shares that tag.
export const securityApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<void, Schemas['Session'][]>} */
    getSessions: build.query({
      queryFn: (_arg, _queryApi, _options, baseQuery) =>
        fetchAllPages(baseQuery, { url: '/me/sessions' }),
      providesTags: ['Me'],
    }),
    /** @type {Mutation<string, void>} */
    revokeSession: build.mutation({
      query: (sessionId) => ({
        url: `/me/sessions/${sessionId}`,
        method: 'DELETE',
        isAction: true,
      }),
      invalidatesTags: ['Me'],
    }),
    /** @type {Mutation<string, void>} */
    approveSession: build.mutation({
      query: (sessionId) => buildAction(`/me/sessions/${sessionId}/approve`),
      invalidatesTags: ['Me'],
    }),
    /** @type {Mutation<Schemas['PasskeyAssertionRequest'], void>} */
    approveWithPasskey: build.mutation({
      query: (body) => buildAction('/me/passkey-approval', body),
      invalidatesTags: ['Me', 'Pass'],
    }),
    /** @type {Mutation<Schemas['LostPhoneRequest'], void>} */
    reportLostPhone: build.mutation({
      query: (body) => buildAction('/me/lost-phone', body),
      invalidatesTags: ['Me'],
    }),
    /** @type {Mutation<void, void>} */
    freezeAccount: build.mutation({ query: () => buildAction('/me/freeze') }),
    /** @type {Mutation<Schemas['RevokedTokenRequest'], void>} */
    freezeWithRevokedToken: build.mutation({
      query: (body) => buildAction('/auth/freeze', body),
    }),
    /** @type {Mutation<Schemas['NumberCodeRequest'], Schemas['CodeSent']>} */
    requestNumberCode: build.mutation({
      query: (body) => ({ url: '/me/number/codes', method: 'POST', body }),
    }),
    /** @type {Mutation<Schemas['NumberChangeRequest'], Schemas['User']>} */
    changeNumber: build.mutation({
      query: (body) => buildAction('/me/number', body),
      invalidatesTags: ['Me', 'Pass', 'Transfer'],
    }),
    /** @type {Mutation<string, void>} */
    objectToChange: build.mutation({
      query: (changeId) => buildAction(`/me/scheduled-changes/${changeId}/object`),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const {
  useGetSessionsQuery,
  useRevokeSessionMutation,
  useApproveSessionMutation,
  useReportLostPhoneMutation,
  useFreezeAccountMutation,
  useFreezeWithRevokedTokenMutation,
  useRequestNumberCodeMutation,
  useChangeNumberMutation,
  useObjectToChangeMutation,
} = securityApi;
