import { useServerTime } from '../../hooks/useServerTime';
import { useGetCurrentPassesQuery } from '../../services/Passes/passesApi';
import { isPassUsable } from './passStatus';

/** The query result for the passes that can be shown, sent or merged now. */
export function useUsablePasses() {
  const now = useServerTime();
  const query = useGetCurrentPassesQuery();
  return { ...query, data: query.data?.filter((pass) => isPassUsable(pass, now)) };
}
