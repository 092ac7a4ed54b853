import { useEffect } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import {
  useGetCurrentPassesQuery,
  useGetPassQuery,
  useRenewPassTokenMutation,
} from '../../services/Passes/passesApi';
import { needsNewToken } from '../../services/Passes/passList';
import { applyExpiry } from './passStatus';

/** A refresh renews only the first passes' tokens, so any other is renewed when it is opened. */
function useTokenRenewal(pass, now) {
  const [renewToken] = useRenewPassTokenMutation();
  const isOnline = useIsOnline();
  const stalePassId = isOnline && pass && needsNewToken(pass, now) ? pass.id : null;

  useEffect(() => {
    if (stalePassId) {
      renewToken(stalePassId);
    }
  }, [renewToken, stalePassId]);
}

/**
 * The query result for one pass. A current pass comes from the persisted list, so it is available
 * offline; any other pass is requested by `passId`.
 * @returns {{data: import('./passStatus').Pass | undefined}}
 */
export function usePass(passId) {
  const now = useServerTime();
  const listQuery = useGetCurrentPassesQuery();
  const currentPass = listQuery.data?.find((pass) => pass.id === passId);
  const isFromList = Boolean(currentPass) || listQuery.isLoading;
  const passQuery = useGetPassQuery(passId, { skip: isFromList });
  const pass = isFromList ? currentPass : passQuery.currentData;
  useTokenRenewal(currentPass, now);

  return { ...(isFromList ? listQuery : passQuery), data: pass && applyExpiry(pass, now) };
}
