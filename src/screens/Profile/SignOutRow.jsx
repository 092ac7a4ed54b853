import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Banner, ConfirmDialog, ListRow } from '../../components';
import { useUnsyncedRedemptionCount } from '../../features/Attendant/useUnsyncedRedemptionCount';
import { signOut } from '../../features/Auth/signOut';

export function SignOutRow() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const unsyncedCount = useUnsyncedRedemptionCount();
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
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && <Banner message={t('signOut.unsynced', { count: unsyncedCount })} />}
      </ConfirmDialog>
    </>
  );
}
