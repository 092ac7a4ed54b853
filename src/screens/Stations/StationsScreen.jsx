import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';

export function StationsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Stations')} />;
}
