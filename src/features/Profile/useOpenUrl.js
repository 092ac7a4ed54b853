import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { showToast } from '../../utils/toast';

/** Returns `openUrl(url)`, which shows a toast if no installed app handles `url`. */
export function useOpenUrl() {
  const { t } = useTranslation('profile');
  const { system } = useDevice();
  return (url) =>
    system.openUrl(url).catch(() => showToast({ type: 'error', title: t('help.noApp') }));
}
