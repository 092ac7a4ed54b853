import { api } from '../api';

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestOtp: build.mutation({
      query: (body) => ({ url: '/auth/otp/request', method: 'POST', body }),
    }),
    verifyOtp: build.mutation({
      query: (body) => ({ url: '/auth/otp/verify', method: 'POST', body }),
    }),
    getMe: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
    }),
    updateMe: build.mutation({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const { useRequestOtpMutation, useVerifyOtpMutation, useGetMeQuery, useUpdateMeMutation } =
  authApi;
