import { useServerTime } from '../../hooks/useServerTime';
import { authApi } from '../../services/Auth/authApi';

// For a profile that has not loaded, or that an earlier version of the app cached.
const NO_ALERTS = {
  restriction: null,
  unreviewedSessions: [],
  scheduledChanges: [],
  blockedProviders: [],
};

/** `endsAt` may be null. No event announces that it has passed. */
export const isRestrictionActive = (endsAt, now) => Date.parse(endsAt) > now;

/** The cached profile's `security`. Its `restriction` is null once that has ended. */
export function useSecurityStatus() {
  const now = useServerTime();
  const security = authApi.endpoints.getMe.useQueryState().data?.security ?? NO_ALERTS;
  const isRestricted = isRestrictionActive(security.restriction?.endsAt, now);
  return { ...security, restriction: isRestricted ? security.restriction : null };
}
