import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { formatDateTime } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';

/** Shown while this session is restricted. `isForSettings` words it for a screen that is disabled. */
export function RestrictionBanner({ isForSettings = false }) {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const { restriction } = useSecurityStatus();

  if (!restriction) return null;
  return (
    <Banner
      icon="time-outline"
      title={t('restriction.bannerTitle')}
      message={t(isForSettings ? 'restriction.settingsBanner' : 'restriction.banner', {
        litres: formatVolume(restriction.remainingLitres),
        time: formatDateTime(restriction.endsAt),
      })}
      actionLabel={t('restriction.why')}
      onAction={() => navigation.navigate('Restriction')}
    />
  );
}
