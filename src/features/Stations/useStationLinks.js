import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { showToast } from '../../utils/toast';
import { buildDirectionsUrl } from './directions';

/** The actions that open another app for `station`. Each shows a toast if none can open. */
export function useStationLinks(station) {
  const { t } = useTranslation('stations');
  const { system } = useDevice();

  const openUrl = (url, failureKey) =>
    system.openUrl(url).catch(() => showToast({ type: 'error', title: t(failureKey) }));

  return {
    openDirections: () => openUrl(buildDirectionsUrl(station), 'directions.failed'),
    callStation: () => openUrl(`tel:${station.phone}`, 'page.callFailed'),
  };
}
