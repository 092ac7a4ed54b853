import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Badge, Banner, Spinner } from '../../components';
import { selectIsSyncing, selectSyncError } from '../../features/Attendant/redemptionLogSlice';
import { syncQueue } from '../../features/Attendant/syncQueue';
import { useUnsyncedRedemptionCount } from '../../features/Attendant/useUnsyncedRedemptionCount';
import { getErrorText } from '../../utils/errorText';

export function QueueBadge({ count }) {
  const { t } = useTranslation('attendant');
  return count > 0 ? <Badge tone="warning" label={t('queue.badge', { count })} /> : null;
}

/** The queue's length and latest sync error, with "Sync now". It renders only with a queue. */
export function QueueBanner() {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const count = useUnsyncedRedemptionCount();
  const isSyncing = useSelector(selectIsSyncing);
  const syncError = useSelector(selectSyncError);

  if (count === 0) {
    return null;
  }
  if (isSyncing) {
    const spinner = <Spinner color="warning" />;
    return <Banner icon="sync" message={t('queue.syncing', { count })} trailing={spinner} />;
  }
  return (
    <Banner
      icon="time-outline"
      title={t('queue.waiting', { count })}
      message={syncError && getErrorText(syncError)}
      actionLabel={t('queue.syncNow')}
      onAction={() => dispatch(syncQueue())}
    />
  );
}
