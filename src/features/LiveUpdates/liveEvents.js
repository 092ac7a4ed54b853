import { createAction } from '@reduxjs/toolkit';

import { WALLET_TAGS } from '../../services/api';

/** The payload is the server's `{type, ...ids}`. An event only says what to refetch. */
export const liveEventReceived = createAction('liveUpdates/eventReceived');

const ADDITIONAL_TAGS = {
  manager: ['ManagedStation', 'Staff'],
  purchase: ['Purchase'],
  support: ['Support'],
  transfer: ['Transfer'],
};

/** Everything that a missed event could have changed. */
export const ALL_LIVE_TAGS = [...WALLET_TAGS, ...Object.values(ADDITIONAL_TAGS).flat()];

export function getEventTags({ type }) {
  return [...WALLET_TAGS, ...(ADDITIONAL_TAGS[type] ?? [])];
}
