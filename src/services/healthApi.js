import { api } from './api';

export const healthApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because the result is never cached: any response restores the online state.
    checkHealth: build.mutation({ query: () => ({ url: '/health' }) }),
  }),
});
