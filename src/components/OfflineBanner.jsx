import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useIsOnline } from '../hooks/useIsOnline';
import { useServerTime } from '../hooks/useServerTime';
import { selectLastContactAt } from '../state/clockSlice';
import { formatDateTime, formatZonedTime, toDayKey } from '../utils/dates';
import { Banner } from './Banner';

function OfflineNotice({ message }) {
  const { t } = useTranslation();
  const lastContactAt = useSelector(selectLastContactAt);
  const now = useServerTime();

  function describeLastContact() {
    const format = toDayKey(lastContactAt) === toDayKey(now) ? formatZonedTime : formatDateTime;
    return t('offline.lastUpdated', { time: format(lastContactAt) });
  }

  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('offline.bannerTitle')}
      message={message ?? (lastContactAt && describeLastContact())}
    />
  );
}

/** Renders only while offline. `message` replaces the time of the last update. */
export function OfflineBanner({ message }) {
  return useIsOnline() ? null : <OfflineNotice message={message} />;
}
