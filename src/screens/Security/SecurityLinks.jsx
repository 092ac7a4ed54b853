import { useTranslation } from 'react-i18next';

import { LinkRow } from '../../components';

export function LostPhoneRow() {
  const { t } = useTranslation('security');
  return (
    <LinkRow
      route="LostPhone"
      icon="alert"
      tone="warning"
      title={t('lostPhone.title')}
      subtitle={t('lostPhone.hint')}
    />
  );
}

export function FreezeRow() {
  const { t } = useTranslation('security');
  return (
    <LinkRow
      route="Freeze"
      icon="snow-outline"
      tone="warning"
      title={t('freeze.title')}
      subtitle={t('freeze.hint')}
    />
  );
}
