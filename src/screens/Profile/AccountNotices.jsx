import { LockOffer } from '../Lock/LockOffer';
import { RestrictionBanner } from '../Security/RestrictionBanner';
import { ScheduledChangeBanners } from '../Security/ScheduledChangeBanners';
import { SignInAlertBanners } from '../Security/SignInAlerts';
import { NameOffer } from './NameOffer';

/** What Passes shows about the account: its alerts, then one offer at a time. */
export function AccountNotices() {
  return (
    <>
      <SignInAlertBanners />
      <ScheduledChangeBanners />
      <RestrictionBanner />
      <LockOffer fallback={<NameOffer />} />
    </>
  );
}
