import { useServerTime } from '../../hooks/useServerTime';
import { useGetCurrentPassesQuery, useGetPassQuery } from '../../services/Passes/passesApi';
import { applyExpiry } from './passStatus';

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

  return { ...(isFromList ? listQuery : passQuery), data: pass && applyExpiry(pass, now) };
}
