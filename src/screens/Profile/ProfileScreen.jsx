import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';

export function ProfileScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Profile')} />;
}
