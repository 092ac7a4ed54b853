import { api } from '../api';

/** @import { Mutation, Query, Schemas } from '../endpointTypes' */

export const passCodesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<Schemas['DeviceKeyRequest'], Schemas['ShortCodeSecret']>} */
    registerDeviceKey: build.mutation({
      query: (body) => ({ url: '/auth/device-key', method: 'PUT', body }),
    }),
    /** @type {Query<string, Schemas['PumpCode']>} */
    getPumpCode: build.query({
      query: (id) => ({ url: `/pump-codes/${id}` }),
    }),
    /** @type {Mutation<{id: string, passCode: string}, Schemas['PumpCode']>} */
    offerPass: build.mutation({
      query: ({ id, passCode }) => ({
        url: `/pump-codes/${id}/offer`,
        method: 'POST',
        body: { passCode },
        isAction: true,
      }),
    }),
  }),
});

export const { useLazyGetPumpCodeQuery, useOfferPassMutation } = passCodesApi;
