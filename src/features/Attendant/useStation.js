import { authApi } from '../../services/Auth/authApi';

/** The signed-in user's `{stationId, stationName}`, from the cache and with no request. */
export function useStation() {
  const { data: user } = authApi.endpoints.getMe.useQueryState();
  return { stationId: user?.stationId, stationName: user?.stationName };
}
