import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useIsOnline } from '../hooks/useIsOnline';
import { useServerTime } from '../hooks/useServerTime';
import { selectLastContactAt } from '../state/clockSlice';
import { formatDateTime, formatZonedTime, toDayKey } from '../utils/dates';
import { Banner } from './Banner';

function OfflineNotice({ message, hasUpdateTime }) {
  const { t } = useTranslation();
  const lastContactAt = useSelector(selectLastContactAt);
  const now = useServerTime();

  function describeDataAge() {
    if (!hasUpdateTime || !lastContactAt) {
      return t('offline.stale');
    }
    const format = toDayKey(lastContactAt) === toDayKey(now) ? formatZonedTime : formatDateTime;
    return t('offline.lastUpdated', { time: format(lastContactAt) });
  }

  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('offline.bannerTitle')}
      message={message ?? describeDataAge()}
    />
  );
}

/**
 * Renders only while offline. `message` replaces the warning that the data may be out of date.
 * `hasUpdateTime` shows the time of the last response instead, which is true only of the wallet:
 * other queries are not refetched while their screen is closed.
 */
export function OfflineBanner(props) {
  return useIsOnline() ? null : <OfflineNotice {...props} />;
}
