import { api } from '../api';

/** @import { Mutation, Query, Schemas } from '../endpointTypes' */

/** Otherwise the screens would show the earlier values until a refetch succeeds. */
async function updateCachedProfile(changes, { dispatch, queryFulfilled }) {
  if (await queryFulfilled.catch(() => null)) {
    dispatch(api.util.updateQueryData('getMe', undefined, (user) => ({ ...user, ...changes })));
  }
}

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<Schemas['SendCodeRequest'], Schemas['CodeSent']>} */
    requestOtp: build.mutation({
      query: (body) => ({ url: '/auth/otp/request', method: 'POST', body }),
    }),
    /** @type {Query<string, Schemas['CodeDelivery']>} */
    getOtpDelivery: build.query({
      query: (codeId) => ({ url: `/auth/otp/deliveries/${codeId}` }),
    }),
    /** @type {Mutation<Schemas['VerifyCodeRequest'], Schemas['SignIn']>} */
    verifyOtp: build.mutation({
      query: (body) => ({ url: '/auth/otp/verify', method: 'POST', body, isAction: true }),
    }),
    /** @type {Query<void, Schemas['Profile']>} */
    getMe: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
    }),
    /** @type {Mutation<Schemas['PatchedUpdateProfileRequest'], Schemas['Profile']>} */
    updateMe: build.mutation({
      query: (body) => ({ url: '/me', method: 'PATCH', body, isAction: true }),
      invalidatesTags: ['Me'],
      onQueryStarted: updateCachedProfile,
    }),
    // Not an action: it runs in the background, and the preferences record that it is unsaved.
    /** @type {Mutation<Schemas['Profile']['language'], Schemas['Profile']>} */
    saveLanguage: build.mutation({
      query: (language) => ({ url: '/me', method: 'PATCH', body: { language } }),
    }),
  }),
});

export const { useRequestOtpMutation, useGetOtpDeliveryQuery, useGetMeQuery, useUpdateMeMutation } =
  authApi;
