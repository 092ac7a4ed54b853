import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

/** The app's one API slice. Each domain adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Activity',
    'ManagedStation',
    'Me',
    'Pass',
    'Price',
    'Purchase',
    'Redemption',
    'Staff',
    'Station',
    'Support',
    'Transfer',
  ],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** The tags that a movement of litres or credit invalidates. */
export const WALLET_TAGS = ['Activity', 'Me', 'Pass', 'Redemption'];
