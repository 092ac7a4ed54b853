import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useDevice } from '../../device/DeviceContext';

/** Renders while `userLocation`, a result of `locateUser`, has a problem. */
export function LocationBanner({ userLocation, onRetry }) {
  const { t } = useTranslation('stations');
  const { location, system } = useDevice();

  async function enableLocation() {
    if (userLocation.canAskAgain) {
      await location.requestPermission();
      await onRetry();
    } else {
      await system.openSettings();
    }
  }

  if (!userLocation?.problem) {
    return null;
  }
  const isDenied = userLocation.problem === 'denied';

  return (
    <Banner
      icon="location-outline"
      message={t(`location.${userLocation.problem}`)}
      actionLabel={t(isDenied ? 'location.enable' : 'actions.retry')}
      onAction={isDenied ? enableLocation : () => onRetry()}
    />
  );
}
