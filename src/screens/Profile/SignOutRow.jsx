import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Banner, ConfirmDialog, ListRow } from '../../components';
import { useStation } from '../../features/Attendant/useStation';
import { useUnsyncedRedemptionCount } from '../../features/Attendant/useUnsyncedRedemptionCount';
import { signOut } from '../../features/Auth/signOut';
import { useHasUnansweredAction } from '../../hooks/useHasUnansweredAction';
import { useIsOnline } from '../../hooks/useIsOnline';

export function SignOutRow() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const unsyncedCount = useUnsyncedRedemptionCount();
  const isAttendant = Boolean(useStation().stationId);
  const isOnline = useIsOnline();
  const isOfflineAttendant = isAttendant && !isOnline;
  const hasUnansweredAction = useHasUnansweredAction();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="log-out-outline"
        title={t('signOut.title')}
        message={t(isOfflineAttendant ? 'attendant:station.signOutOffline' : 'signOut.message')}
        isDestructive={isOfflineAttendant}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && <Banner message={t('signOut.unsynced', { count: unsyncedCount })} />}
        {hasUnansweredAction && <Banner message={t('userActions.signOutWarning')} />}
      </ConfirmDialog>
    </>
  );
}
